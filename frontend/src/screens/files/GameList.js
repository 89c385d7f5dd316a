import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { memoizeControl } from '../../components/memoizeControl.js';
import StatusMessage from '../../components/StatusMessage.js';
import LibraryGameRow from '../../containers/files/LibraryGameRow.js';
import { useShowError } from '../../hooks/useErrorMessage.js';
import { useOpenAnalysis } from '../../hooks/useOpenAnalysis.js';
import { useWindowLayout } from '../../theme/layout.js';
import AddButton, { ADD_BUTTON_CLEARANCE } from './AddButton.js';
import GamePreview from './GamePreview.js';
import LibraryList from './LibraryList.js';
import SelectionMark from './SelectionMark.js';
import { getSelectableRowProps } from './useSelection.js';

const MIN_PREVIEW_WINDOW_WIDTH = 1000;

const SelectableGameRow = memoizeControl(function SelectableGameRow({ hasMark, ...rowProps }) {
  const mark = hasMark && <SelectionMark isSelected={rowProps.isSelected} />;
  return <LibraryGameRow {...rowProps} leading={mark} />;
});

// Rows read the selection from here, since a new `renderItem` would render every cell of the list.
const RowPropsContext = createContext(null);

function GameListRow({ summary }) {
  const getRowProps = useContext(RowPropsContext);
  return <SelectableGameRow summary={summary} {...getRowProps(summary.id)} />;
}

const renderRow = ({ item }) => <GameListRow summary={item} />;

/** The rows of `games` (from useFileGames) under `controls`, with a preview on a wide tablet. */
export default function GameList({ file, games, selection, controls }) {
  const { t } = useTranslation();
  const { navigate, isFocused } = useNavigation();
  const showError = useShowError();
  const openAnalysis = useOpenAnalysis();
  const hasPreview = useWindowLayout().width >= MIN_PREVIEW_WINDOW_WIDTH;
  const [tappedId, setTappedId] = useState(null);
  const { summaries } = games;
  const orientation = file.repertoireColor ?? 'white';
  const previewId = hasPreview && (summaries.find(({ id }) => id === tappedId) ?? summaries[0])?.id;

  function openSequence(ids, gameId) {
    const sequence = { source: 'library', ids, index: ids.indexOf(gameId) };
    // While the ids loaded, sync may have removed the game, or an earlier tap may have opened it.
    if (sequence.index < 0 || !isFocused()) return;
    openAnalysis({ sequence, orientation });
  }

  const openGame = (gameId) =>
    games.listAllIds().then((ids) => openSequence(ids, gameId), showError);
  const addGame = () => openAnalysis({ targetFileId: file.id, orientation });
  const handleTap = (gameId) =>
    hasPreview && gameId !== previewId ? setTappedId(gameId) : openGame(gameId);

  const importAction = {
    icon: 'tray-arrow-down',
    label: t('import.title'),
    onPress: () => navigate('Import', { fileId: file.id }),
  };
  const emptyState =
    file.gameCount === 0 ? (
      <StatusMessage
        icon="file-document-outline"
        title={t('files.emptyFileTitle')}
        message={t('files.emptyMessage')}
        action={importAction}
      />
    ) : (
      <StatusMessage
        icon="magnify"
        title={t('files.noMatchTitle')}
        message={t('files.noMatchMessage')}
      />
    );
  const getRowProps = (gameId) => ({
    hasMark: selection.isActive,
    isSelected: gameId === previewId,
    ...getSelectableRowProps(selection, gameId, () => handleTap(gameId)),
  });

  return (
    <View style={styles.columns}>
      <View style={styles.list}>
        {file.gameCount > 0 && controls}
        <RowPropsContext value={getRowProps}>
          <LibraryList
            key={games.criteriaKey}
            query={games.query}
            data={summaries}
            renderItem={renderRow}
            emptyState={emptyState}
            bottomClearance={ADD_BUTTON_CLEARANCE}
            onEndReached={games.loadMore}
            onEndReachedThreshold={2}
          />
        </RowPropsContext>
        {!selection.isActive && (
          <AddButton
            actions={[{ icon: 'plus', label: t('tools.newGame'), onPress: addGame }, importAction]}
          />
        )}
      </View>
      {Boolean(previewId) && <GamePreview gameId={previewId} onOpen={() => openGame(previewId)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  list: { flex: 1 },
});
