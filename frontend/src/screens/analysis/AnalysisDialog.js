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

/** Shows the screen's open dialog, `{ name, nodeId }`. */
export default function AnalysisDialog({ dialog, analysis, ...dialogProps }) {
  const NamedDialog = DIALOGS_BY_NAME[dialog.name];
  return (
    <NamedDialog {...dialogProps} analysis={analysis} game={analysis.game} nodeId={dialog.nodeId} />
  );
}
