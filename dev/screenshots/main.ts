/** `npm run screenshots [-- --only parties,home --languages en,ur --size 360x640 --large-text]` */
import path from 'node:path';
import {parseArgs} from 'node:util';
import {chromium, type Browser, type Page} from '@playwright/test';

import {LANGUAGES} from '@domain/languages';
import {chromiumOptions} from '../chromium';
import {buildPreview, servePreview} from '../driver/builtPreview';
import {ROOT} from '../expo';
import {modulesIn} from '../modulesIn';
import {tourDesktop} from './desktopTour';
import {printPapers} from './papers';
import {printReports} from './reportPapers';
import {runTour} from './runTour';
import {screenFaults} from './screenFaults';
import type {Tour} from './tour';

const {values: options} = parseArgs({
  options: {
    only: {type: 'string'},
    languages: {type: 'string'},
    'large-text': {type: 'boolean'},
    size: {type: 'string', default: '390x844'},
  },
});

const isAskedFor = (name: string, list?: string): boolean =>
  list?.split(',').includes(name) ?? true;

const languages = LANGUAGES.filter(language =>
  isAskedFor(language, options.languages),
);

/** Also fails the run if text overflows or axe-core finds a serious fault. */
async function drawScreen(page: Page, name: string): Promise<void> {
  await page.screenshot({path: path.join(ROOT, 'screenshots', `${name}.png`)});
  for (const fault of await screenFaults(page)) {
    console.error(`${name}: ${fault}`);
    process.exitCode = 1;
  }
}

async function drawPhone(browser: Browser): Promise<void> {
  const tours = modulesIn<{tour: Tour}>(path.join(__dirname, 'tours')).filter(
    ([name]) => isAskedFor(name, options.only),
  );
  if (tours.length === 0) return;
  await buildPreview();
  const preview = await servePreview();
  const [width, height] = options.size.split('x').map(Number);

  for (const [name, {tour}] of tours) {
    await Promise.all(
      languages.map(language =>
        runTour(tour, {
          browser,
          previewUrl: preview.url,
          language,
          viewport: {width, height},
          onScreen: (screen, {page}) =>
            drawScreen(page, `${language}/${screen}`),
          largeText: options['large-text'],
        }),
      ),
    );
    console.log(`Drew ${name}`);
  }
  await preview.close();
}

async function drawDesktop(browser: Browser): Promise<void> {
  for (const language of languages) {
    await tourDesktop(browser, language, (view, page) =>
      page.screenshot({
        path: path.join(ROOT, 'screenshots/desktop', `${view}-${language}.png`),
      }),
    );
  }
  console.log('Drew desktop');
}

async function drawAll(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  await drawPhone(browser);
  if (isAskedFor('desktop', options.only)) await drawDesktop(browser);
  if (isAskedFor('papers', options.only)) {
    await printPapers(browser, path.join(ROOT, 'screenshots'));
    await printReports(browser, path.join(ROOT, 'screenshots'), languages);
    console.log('Drew papers');
  }
  await browser.close();
}

drawAll();
