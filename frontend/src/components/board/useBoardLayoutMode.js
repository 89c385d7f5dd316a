import { useWindowLayout } from '../../theme/layout.js';

/** Returns 'portrait', 'landscape', 'tabletWide' or 'tabletUpright'. */
export function useBoardLayoutMode() {
  const { isTablet, isLandscape } = useWindowLayout();
  if (isTablet) return isLandscape ? 'tabletWide' : 'tabletUpright';
  return isLandscape ? 'landscape' : 'portrait';
}
