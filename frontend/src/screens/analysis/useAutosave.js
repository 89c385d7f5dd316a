import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { useIsVisible } from '../../hooks/useIsVisible.js';
import { analysisActions } from '../../store/analysisSlice.js';
import { refreshFromLibrary, saveAnalysis } from '../../store/analysisStorage.js';
import { selectLibraryChangeCount } from '../../store/librarySlice.js';

// Longer than a piece's slide, so that writing a large game cannot delay the frames of a move.
const EDIT_DELAY_MS = 250;
const VIEW_DELAY_MS = 600;

/**
 * Saves shortly after each change, and at once when the user leaves. A file's game also follows
 * changes made to it elsewhere. Returns any failure.
 */
export function useAutosave({ id: analysisId, game, nodeId, orientation, libraryGame }) {
  const dispatch = useDispatch();
  const isVisible = useIsVisible();
  const libraryChangeCount = useSelector(selectLibraryChangeCount);
  const [error, setError] = useState(null);
  const save = useLatestCallback(() => {
    dispatch(saveAnalysis(analysisId)).then(() => setError(null), setError);
  });

  useEffect(() => {
    if (!isVisible) return undefined;
    dispatch(analysisActions.markViewed({ analysisId }));
    return save;
  }, [dispatch, save, analysisId, isVisible]);

  useEffect(() => {
    const timer = setTimeout(save, EDIT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [save, game, libraryGame?.id]);

  useEffect(() => {
    const timer = setTimeout(save, VIEW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [save, nodeId, orientation]);

  useEffect(() => {
    dispatch(refreshFromLibrary(analysisId)).catch(setError);
  }, [dispatch, analysisId, libraryChangeCount]);

  return { error, retry: save };
}
