// What the databases know about a position. It fills its parent, in the Database tab, the
// analysis board's side panel or its sheet (which hands in its own ScrollComponent).
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import StatusMessage from '../../components/StatusMessage.js';
import SignInGate from '../SignInGate.js';
import MasterStatistics from './MasterStatistics.js';

export default function ExplorerPanel({
  variant = 'standard',
  onRequestEngine,
  ScrollComponent = ScrollView,
  ...panelProps
}) {
  const { t } = useTranslation();
  const engineAction = onRequestEngine && {
    label: t('explorer.askEngine'),
    icon: 'chip',
    onPress: () => onRequestEngine(),
  };
  return (
    <SignInGate icon="database-outline" message={t('explorer.guestMessage')}>
      {variant === 'chess960' ? (
        <StatusMessage
          isCompact
          icon="dice-5-outline"
          title={t('explorer.standardOnly')}
          action={engineAction}
        />
      ) : (
        <MasterStatistics
          {...panelProps}
          engineAction={engineAction}
          ScrollComponent={ScrollComponent}
        />
      )}
    </SignInGate>
  );
}
