// What the databases know about a position. It fills its parent, in the Database tab, the
// analysis board's side panel or its sheet (which hands in its own ScrollComponent).
import { isTablebasePosition } from '@rookscout/core/contracts/tablebase.js';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import DeferredUpdate from '../../components/DeferredUpdate.js';
import StatusMessage from '../../components/StatusMessage.js';
import { usePanelMoveHandler } from '../../hooks/usePanelMoveHandler.js';
import SignInGate from '../SignInGate.js';
import TablebasePanel from '../tablebase/TablebasePanel.js';
import MasterStatistics from './MasterStatistics.js';

function PositionPanel({
  fen,
  variant = 'standard',
  onRequestEngine,
  ScrollComponent,
  ...panelProps
}) {
  const { t } = useTranslation();
  const engineAction = onRequestEngine && {
    label: t('explorer.askEngine'),
    icon: 'chip',
    onPress: () => onRequestEngine(),
  };
  const isEnding = isTablebasePosition(fen);
  const Panel = isEnding ? TablebasePanel : MasterStatistics;
  const guestMessage = isEnding ? t('tablebase.guestMessage') : t('explorer.guestMessage');
  return (
    <SignInGate
      icon="database-outline"
      message={guestMessage}
      isCompact
      ScrollComponent={ScrollComponent}
    >
      {variant === 'chess960' && !isEnding ? (
        <StatusMessage
          isCompact
          icon="dice-5-outline"
          title={t('explorer.standardOnly')}
          action={engineAction}
        />
      ) : (
        <Panel
          {...panelProps}
          fen={fen}
          engineAction={engineAction}
          ScrollComponent={ScrollComponent ?? ScrollView}
        />
      )}
    </SignInGate>
  );
}

export default function ExplorerPanel({ fen, onPlayMove, ...panelProps }) {
  const playMove = usePanelMoveHandler(fen, onPlayMove);
  return (
    <DeferredUpdate>
      <PositionPanel {...panelProps} fen={fen} onPlayMove={playMove} />
    </DeferredUpdate>
  );
}
