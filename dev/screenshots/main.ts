/** `npm run screenshots [-- --only parties,home --languages en,ur --size 360x640]` */
import path from 'node:path';
import {parseArgs} from 'node:util';
import {chromium} from '@playwright/test';

import {LANGUAGES} from '@domain/languages';
import {chromiumOptions} from '../chromium';
import {buildPreview, servePreview} from '../driver/builtPreview';
import {ROOT} from '../expo';
import {modulesIn} from '../modulesIn';
import {printPapers} from './papers';
import {printReports} from './reportPapers';
import {runTour} from './runTour';
import type {Tour} from './tour';

const {values: options} = parseArgs({
  options: {
    only: {type: 'string'},
    languages: {type: 'string'},
    size: {type: 'string', default: '390x844'},
  },
});

const isAskedFor = (name: string, list?: string): boolean =>
  list?.split(',').includes(name) ?? true;

async function drawAll(): Promise<void> {
  await buildPreview();
  const preview = await servePreview();
  const browser = await chromium.launch(chromiumOptions());
  const [width, height] = options.size.split('x').map(Number);
  const languages = LANGUAGES.filter(language =>
    isAskedFor(language, options.languages),
  );

  for (const [name, {tour}] of modulesIn<{tour: Tour}>(
    path.join(__dirname, 'tours'),
  )) {
    if (!isAskedFor(name, options.only)) continue;
    await Promise.all(
      languages.map(language =>
        runTour(tour, {
          browser,
          previewUrl: preview.url,
          language,
          viewport: {width, height},
          async onScreen(screen, {page}) {
            await page.screenshot({
              path: path.join(ROOT, 'screenshots', language, `${screen}.png`),
            });
          },
        }),
      ),
    );
    console.log(`Drew ${name}`);
  }
  if (isAskedFor('papers', options.only)) {
    await printPapers(browser, path.join(ROOT, 'screenshots'));
    await printReports(browser, path.join(ROOT, 'screenshots'), languages);
    console.log('Drew papers');
  }
  await browser.close();
  await preview.close();
}

drawAll();
