// Writes the brand mark into both phone projects. Run `npm run icons -w frontend` after changing
// src/theme/brandArtwork.js, and commit the three files.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import which from 'which';
import { BRAND_CANVAS_SIZE, BRAND_GREEN, BRAND_SHAPES } from '../src/theme/brandArtwork.js';

const ANDROID_RESOURCE_DIRECTORY = path.join(import.meta.dirname, '../android/app/src/main/res');
const IOS_ASSET_DIRECTORY = path.join(import.meta.dirname, '../ios/Rookscout/Images.xcassets');
const IOS_ICON_SIZE = 1024;
const IOS_SPLASH_MARK_SIZE = 160;
// A launcher shows the middle two thirds of an adaptive icon.
const ANDROID_MARGIN = BRAND_CANVAS_SIZE / 4;

function formatSvg(size) {
  const viewBox = `0 0 ${BRAND_CANVAS_SIZE} ${BRAND_CANVAS_SIZE}`;
  const paths = BRAND_SHAPES.map(({ fill, pathData }) => `<path fill="${fill}" d="${pathData}"/>`);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}">
  ${paths.join('\n  ')}
</svg>
`;
}

function formatVectorDrawable() {
  const viewportSize = BRAND_CANVAS_SIZE + 2 * ANDROID_MARGIN;
  const paths = BRAND_SHAPES.map(
    ({ fill, pathData }) => `<path android:fillColor="${fill}" android:pathData="${pathData}" />`,
  );
  return `<!-- Written by scripts/generateAppIcons.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="${viewportSize}"
    android:viewportHeight="${viewportSize}">
    <group android:translateX="${ANDROID_MARGIN}" android:translateY="${ANDROID_MARGIN}">
        ${paths.join('\n        ')}
    </group>
</vector>
`;
}

async function renderIosIcon() {
  const browser = await chromium.launch({ executablePath: await which('chromium') });
  const page = await browser.newPage({ viewport: { width: IOS_ICON_SIZE, height: IOS_ICON_SIZE } });
  await page.setContent(
    `<body style="margin: 0; background: ${BRAND_GREEN}">${formatSvg(IOS_ICON_SIZE)}</body>`,
  );
  const png = await page.screenshot();
  await browser.close();
  return png;
}

writeFileSync(
  path.join(ANDROID_RESOURCE_DIRECTORY, 'drawable/brand_mark.xml'),
  formatVectorDrawable(),
);
writeFileSync(
  path.join(IOS_ASSET_DIRECTORY, 'BrandMark.imageset/BrandMark.svg'),
  formatSvg(IOS_SPLASH_MARK_SIZE),
);
writeFileSync(
  path.join(IOS_ASSET_DIRECTORY, 'AppIcon.appiconset/AppIcon.png'),
  await renderIosIcon(),
);
