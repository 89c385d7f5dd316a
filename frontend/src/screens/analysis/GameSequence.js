import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { useShowError } from '../../hooks/useErrorMessage.js';
import { releaseAnalysesByPrefix } from '../../store/analysisStorage.js';
import AnalysisPage from './AnalysisPage.js';
import GamePager from './GamePager.js';

/** The games of `route.params.sequence`. They share one orientation, and keep their undo steps. */
export default function GameSequence({ route, workspace }) {
  const { sequence, positionFen, orientation: initialOrientation = 'white' } = route.params;
  const dispatch = useDispatch();
  const showError = useLatestCallback(useShowError());
  const [orientation, setOrientation] = useState(initialOrientation);
  const idPrefix = `${route.key}:`;

  useEffect(
    () => () => {
      dispatch(releaseAnalysesByPrefix(idPrefix)).catch(showError);
    },
    [dispatch, showError, idPrefix],
  );

  function renderPage(paging) {
    const gameId = sequence.ids[paging.index];
    const nodePath = paging.index === sequence.index ? sequence.nodePath : undefined;
    return (
      <AnalysisPage
        analysisId={idPrefix + gameId}
        origin={{ source: sequence.source, gameId, nodePath, positionFen, orientation }}
        workspace={workspace}
        paging={{ ...paging, orientation, setOrientation }}
      />
    );
  }

  return (
    <GamePager count={sequence.ids.length} initialIndex={sequence.index} renderPage={renderPage} />
  );
}
