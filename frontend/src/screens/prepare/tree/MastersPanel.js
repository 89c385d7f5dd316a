import { playUci } from '@rookscout/core/chess/rules.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import Button from '../../../components/Button.js';
import ExplorerPanel from '../../../containers/explorer/ExplorerPanel.js';
import MoveTable, { MoveTableHeader } from '../../../containers/explorer/MoveTable.js';

/** The main master moves that the dossier holds. The live explorer takes over beyond them. */
export default function MastersPanel({ masters, ...explorerProps }) {
  const { fen, onPlayMove } = explorerProps;
  const { t } = useTranslation();
  const [isLive, setIsLive] = useState(false);
  if (isLive || !masters) return <ExplorerPanel {...explorerProps} />;
  return (
    <>
      <MoveTableHeader />
      <ScrollView>
        <MoveTable
          position={masters}
          hasTotal={false}
          onSelectMove={({ uci }) => onPlayMove(playUci(fen, uci))}
        />
        <Button
          variant="text"
          icon="database-outline"
          label={t('opponentTree.fullExplorer')}
          onPress={() => setIsLive(true)}
        />
      </ScrollView>
    </>
  );
}
