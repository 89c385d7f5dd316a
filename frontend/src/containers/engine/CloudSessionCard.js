import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card.js';
import IconButton from '../../components/IconButton.js';
import ListRow from '../../components/ListRow.js';
import { useCloudMeter } from '../../hooks/useCloudMeter.js';
import { useServices } from '../../hooks/useServices.js';
import { joinDetails } from '../../utils/joinDetails.js';

/** A session is still billed after its board closes. This keeps its cost and Stop in view. */
export default function CloudSessionCard() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { cloudEngine } = useServices();
  const meter = useCloudMeter();
  if (!meter?.isBilled) return null;
  return (
    <Card isFlush>
      <ListRow
        isSelected
        icon="cloud-outline"
        label={t('cloud.title')}
        detail={joinDetails(
          t(`cloud.states.${meter.session.state}`),
          t('cloud.minutes', { minutes: meter.billedMinutes }),
          meter.cost,
        )}
        onPress={() => navigate('CloudEngine')}
        action={
          <IconButton
            icon="stop-circle-outline"
            color="danger"
            label={t('cloud.stop')}
            onPress={() => cloudEngine.stopSession()}
          />
        }
      />
    </Card>
  );
}
