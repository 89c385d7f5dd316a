import { buildOpeningIndex } from '@rookscout/core/masters/openingClassifier.js';
import { lruMemoize } from '@reduxjs/toolkit';
import { createWorkSlicer } from './library/workSlicer.js';

/** Builds the index on first use, in slices. Profiles and the offline game search share it. */
export const loadOpeningIndex = lruMemoize(() => buildOpeningIndex(createWorkSlicer()));
