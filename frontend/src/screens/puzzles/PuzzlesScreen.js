import { PUZZLE_THEMES } from '@rookscout/core/puzzles/themes.js';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import DeferredUpdate from '../../components/DeferredUpdate.js';
import MenuChip from '../../components/MenuChip.js';
import ScreenFrame from '../../components/ScreenFrame.js';
import SkeletonRows from '../../components/SkeletonRows.js';
import StatusMessage from '../../components/StatusMessage.js';
import TopBar from '../../components/TopBar.js';
import QueryBoundary from '../../containers/QueryBoundary.js';
import SignInGate from '../../containers/SignInGate.js';
import { selectIsOnline } from '../../store/deviceSlice.js';
import { useGetNextPuzzleQuery } from '../../store/puzzleApi.js';
import { selectIsSignedIn } from '../../store/sessionSlice.js';
import { SPACING } from '../../theme/metrics.js';
import PuzzleBoard from './PuzzleBoard.js';

export default function PuzzlesScreen({ navigation }) {
  const { t } = useTranslation();
  const isSignedIn = useSelector(selectIsSignedIn);
  const isOnline = useSelector(selectIsOnline);
  const [request, setRequest] = useState({ theme: undefined, counter: 0 });
  // A refetch on reconnect would replace the puzzle that is being played.
  const query = useGetNextPuzzleQuery(request, { skip: !isSignedIn, refetchOnReconnect: false });
  const { puzzle, progress } = query.currentData ?? {};

  const retryIfFailed = useLatestCallback(() => query.isError && query.refetch());
  useEffect(() => {
    if (isOnline) retryIfFailed();
  }, [isOnline, retryIfFailed]);

  const requestPuzzle = (theme) => setRequest({ theme, counter: request.counter + 1 });
  const themeOptions = PUZZLE_THEMES.filter((theme) =>
    query.data?.availableThemes.includes(theme),
  ).map((theme) => ({
    value: theme,
    label: t(`puzzles.themes.${theme}`),
  }));

  const header = (
    <TopBar title={t('tools.puzzles')} onBack={navigation.goBack}>
      {themeOptions.length > 0 && (
        <View style={styles.themeChip}>
          <MenuChip
            label={t('puzzles.theme')}
            options={[{ label: t('puzzles.allThemes') }, ...themeOptions]}
            value={request.theme}
            onChange={requestPuzzle}
          />
        </View>
      )}
    </TopBar>
  );
  const board = puzzle && (
    <PuzzleBoard
      key={puzzle.id}
      header={header}
      puzzle={puzzle}
      initialProgress={progress}
      onNext={() => requestPuzzle(request.theme)}
    />
  );
  const placeholder = (
    <ScreenFrame hasBottomInset>
      {header}
      <SignInGate icon="puzzle-outline" message={t('puzzles.guestMessage')}>
        <QueryBoundary
          query={query}
          skeleton={<SkeletonRows isBlock rowCount={1} rowHeight={280} />}
        >
          {() => (
            <StatusMessage
              icon="puzzle-check-outline"
              title={t('puzzles.emptyTitle')}
              message={t('puzzles.emptyMessage')}
              action={{
                label: request.theme ? t('puzzles.allThemes') : t('common.retry'),
                onPress: () => requestPuzzle(undefined),
              }}
            />
          )}
        </QueryBoundary>
      </SignInGate>
    </ScreenFrame>
  );
  return <DeferredUpdate>{board || placeholder}</DeferredUpdate>;
}

const styles = StyleSheet.create({
  themeChip: { marginEnd: SPACING.small },
});
