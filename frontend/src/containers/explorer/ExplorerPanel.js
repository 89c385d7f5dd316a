// What the databases know about a position. It fills its parent, in the Database tab, the
// analysis board's side panel or its sheet (which hands in its own ScrollComponent).
import { isTablebasePosition } from '@rookscout/core/contracts/tablebase.js';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import StatusMessage from '../../components/StatusMessage.js';
import { useNextFrameValue } from '../../hooks/useNextFrameValue.js';
import SignInGate from '../SignInGate.js';
import TablebasePanel from '../tablebase/TablebasePanel.js';
import MasterStatistics from './MasterStatistics.js';

export default function ExplorerPanel({
  fen,
  variant = 'standard',
  onPlayMove,
  onRequestEngine,
  ScrollComponent,
  ...panelProps
}) {
  const { t } = useTranslation();
  // The board moves first. Until the table follows, its moves are of another position.
  const shownFen = useNextFrameValue(fen);
  const playMove = (move) => shownFen === fen && onPlayMove(move);
  const engineAction = onRequestEngine && {
    label: t('explorer.askEngine'),
    icon: 'chip',
    onPress: () => onRequestEngine(),
  };
  const isEnding = isTablebasePosition(shownFen);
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
          fen={shownFen}
          onPlayMove={playMove}
          engineAction={engineAction}
          ScrollComponent={ScrollComponent ?? ScrollView}
        />
      )}
    </SignInGate>
  );
}
