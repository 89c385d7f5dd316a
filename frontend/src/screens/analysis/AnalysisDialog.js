import { useImperativeHandle, useState } from 'react';
import PasteDialog from '../../containers/analysis/PasteDialog.js';
import SaveToFileDialog from '../../containers/files/SaveToFileDialog.js';
import AnnotationDialog from './AnnotationDialog.js';
import GameDetailsDialog from './GameDetailsDialog.js';
import GameMenu from './GameMenu.js';
import MoveMenu from './MoveMenu.js';
import RepairMenu from './RepairMenu.js';
import ShareMenu from './ShareMenu.js';

function SaveAndLinkDialog({ analysis, controls, onClose }) {
  return (
    <SaveToFileDialog analysis={analysis} onSaved={controls.linkLibraryGame} onClose={onClose} />
  );
}

const DIALOGS_BY_NAME = {
  annotation: AnnotationDialog,
  details: GameDetailsDialog,
  gameMenu: GameMenu,
  moveMenu: MoveMenu,
  paste: PasteDialog,
  repair: RepairMenu,
  save: SaveAndLinkDialog,
  saveCopy: SaveToFileDialog,
  share: ShareMenu,
};

/**
 * Shows the dialog of `ref.current.openDialog(name, nodeId)`. It holds that state itself, so that
 * opening and closing do not render the board's screen.
 */
export default function AnalysisDialog({ ref, analysis, ...dialogProps }) {
  const [dialog, setDialog] = useState(null);
  const openDialog = (name, nodeId = analysis.nodeId) => setDialog({ name, nodeId });
  useImperativeHandle(ref, () => ({ openDialog }));
  if (dialog === null) return null;

  const NamedDialog = DIALOGS_BY_NAME[dialog.name];
  return (
    <NamedDialog
      {...dialogProps}
      analysis={analysis}
      game={analysis.game}
      nodeId={dialog.nodeId}
      onOpenDialog={openDialog}
      onClose={() => setDialog(null)}
    />
  );
}
