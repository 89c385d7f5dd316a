// Takes the fonts, piece drawings and licences from their packages. Runs after `npm ci`.
import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { collectLicenses } from './collectLicenses.js';
import { flattenPieces } from './flattenPieces.js';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../assets/generated');
const FONT_PACKAGES = {
  OpenSans: '@expo-google-fonts/open-sans',
  IBMPlexSansArabic: '@expo-google-fonts/ibm-plex-sans-arabic',
};
const FONT_WEIGHTS = { Regular: 400, SemiBold: 600, Bold: 700 };

const require = createRequire(import.meta.url);

// Android finds a font by file name and iOS by PostScript name, so the two must be equal.
function copyFonts() {
  for (const [family, packageName] of Object.entries(FONT_PACKAGES)) {
    for (const [weightName, weight] of Object.entries(FONT_WEIGHTS)) {
      const variant = `${weight}${weightName}`;
      copyFileSync(
        require.resolve(`${packageName}/${variant}/${family}_${variant}.ttf`),
        path.join(OUTPUT_DIRECTORY, 'fonts', `${family}-${weightName}.ttf`),
      );
    }
  }
}

function extractPieces() {
  const spritePath = require.resolve('cm-chessboard/assets/pieces/standard.svg');
  const layers = flattenPieces(readFileSync(spritePath, 'utf8'));
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'pieceLayers.json'), JSON.stringify(layers));
}

mkdirSync(path.join(OUTPUT_DIRECTORY, 'fonts'), { recursive: true });
copyFonts();
extractPieces();
writeFileSync(path.join(OUTPUT_DIRECTORY, 'licenses.json'), JSON.stringify(collectLicenses()));
