/** `npm run icons`: draws the launcher icons and the launch screens' mark from src/theme/mark.ts. */
import {writeFileSync} from 'node:fs';
import {chromium} from '@playwright/test';

import {MARK_SHAPES, MARK_SIDE} from '@/theme/mark';
import {chromiumOptions} from '../chromium';
import {ROOT} from '../expo';
import {onTile, SILHOUETTE, toSvg, toVectorDrawable} from './drawings';

const RES = `${ROOT}/android/app/src/main/res`;
const ASSETS = `${ROOT}/ios/Jamabaki/Images.xcassets`;

const SQUARE = onTile(0);
const ROUNDED = onTile(22);
const ROUND = onTile(MARK_SIDE / 2);

const VECTORS = [
  // A launcher shows the middle two thirds of an adaptive icon.
  {name: 'ic_launcher_foreground', shapes: MARK_SHAPES, margin: 26, dp: 108},
  {name: 'ic_launcher_monochrome', shapes: SILHOUETTE, margin: 32, dp: 108},
  // Android 12 draws this at 288 dp, which leaves the mark at the size that `Splash` gives it.
  {name: 'launch_mark', shapes: ROUNDED, margin: MARK_SIDE, dp: 288},
];

/** For Android 7, which has no adaptive icons. */
const LEGACY_PIXELS = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};

const PICTURES = [
  ...Object.entries(LEGACY_PIXELS).flatMap(([density, pixels]) => [
    {
      path: `${RES}/mipmap-${density}/ic_launcher.png`,
      shapes: ROUNDED,
      margin: 8,
      pixels,
    },
    {
      path: `${RES}/mipmap-${density}/ic_launcher_round.png`,
      shapes: ROUND,
      margin: 4,
      pixels,
    },
  ]),
  ...[2, 3].map(scale => ({
    path: `${ASSETS}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
    shapes: ROUNDED,
    margin: 0,
    pixels: MARK_SIDE * scale,
  })),
  // With no clear pixel Chromium writes no alpha channel, which the App Store would refuse.
  {
    path: `${ASSETS}/AppIcon.appiconset/AppIcon.png`,
    shapes: SQUARE,
    margin: 0,
    pixels: 1024,
  },
];

async function drawIcons(): Promise<void> {
  for (const {name, dp, ...drawing} of VECTORS)
    writeFileSync(`${RES}/drawable/${name}.xml`, toVectorDrawable(drawing, dp));

  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage();
  for (const {path, pixels, ...drawing} of PICTURES) {
    await page.setViewportSize({width: pixels, height: pixels});
    await page.setContent(`<body style="margin:0">${toSvg(drawing)}</body>`);
    await page.screenshot({path, omitBackground: true});
  }
  await browser.close();
}

drawIcons();
