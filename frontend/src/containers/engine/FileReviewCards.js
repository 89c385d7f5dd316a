import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card.js';
import IconButton from '../../components/IconButton.js';
import ListRow from '../../components/ListRow.js';
import { useFileTree } from '../../hooks/useFileTree.js';
import { useObservable } from '../../hooks/useObservable.js';
import { useServices } from '../../hooks/useServices.js';
import { formatFileReviewStatus } from '../../utils/formatFileReviewStatus.js';

const ACTIVE_STATUSES = ['queued', 'running'];

function FileReviewCard({ fileId, progress }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { fileReviews } = useServices();
  const file = useFileTree().data?.files.find(({ id }) => id === fileId);
  if (!file) return null;
  return (
    <Card isFlush testID="background-review">
      <ListRow
        icon="chart-areaspline"
        label={file.name}
        detail={formatFileReviewStatus(t, progress)}
        onPress={() => navigate('FileReview', { fileId, fileName: file.name })}
        action={
          <IconButton
            icon="stop-circle-outline"
            color="danger"
            label={t('review.stop')}
            onPress={() => fileReviews.stopFile(fileId)}
          />
        }
      />
    </Card>
  );
}

/** A file's review goes on after its screen closes. This keeps its progress and Stop in view. */
export default function FileReviewCards() {
  const { fileReviews } = useServices();
  return Object.entries(useObservable(fileReviews))
    .filter(([, { status }]) => ACTIVE_STATUSES.includes(status))
    .map(([fileId, progress]) => (
      <FileReviewCard key={fileId} fileId={fileId} progress={progress} />
    ));
}
