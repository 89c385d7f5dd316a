import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card.js';
import ListRow from '../../components/ListRow.js';
import Section from '../../components/Section.js';
import RecentAnalysisRow from '../../containers/analysis/RecentAnalysisRow.js';

const MAX_ROW_COUNT = 3;
const BOARD_SIZE = 56;

/** The analyses before the latest, which the resume card shows. */
export default function EarlierAnalyses({ summaries }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  if (summaries === null || summaries.length < 2) return null;
  return (
    <Section title={t('analysis.recent.title')}>
      <Card isFlush>
        {summaries.slice(1, 1 + MAX_ROW_COUNT).map((summary) => (
          <RecentAnalysisRow key={summary.id} summary={summary} boardSize={BOARD_SIZE} />
        ))}
        <ListRow
          icon="history"
          label={t('analysis.recent.showAll')}
          value={summaries.length}
          hasChevron
          onPress={() => navigate('RecentAnalyses')}
        />
      </Card>
    </Section>
  );
}
