import {
  expect,
  type Browser,
  type Locator,
  type ViewportSize,
} from '@playwright/test';

import type {Language} from '@domain/languages';
import {Phone} from '../driver/Phone';
import {addSampleShop} from '../sample/sampleShop';
import {startDevServer} from '../server/devServer';
import type {Tour} from './tour';

export interface Setting {
  browser: Browser;
  previewUrl: string;
  language: Language;
  viewport: ViewportSize;
  largeText?: boolean;
  /** Called at each screen of the tour. */
  onScreen(name: string, phone: Phone): Promise<void>;
}

/** Long enough for a sheet or a dialog to come to rest. */
const SETTLE_MS = 500;
const PATIENCE_MS = 60_000;

/** Text at 130%. A browser has no font scale, so each of the app's sizes is restated. */
const LARGE_TEXT = [11, 12, 13, 14, 16, 18, 21, 24, 36]
  .map(size => `.text-\\[${size}px\\] {font-size: ${size * 1.3}px}`)
  .concat('input {zoom: 1.3; min-height: 42px !important}')
  .join('\n');

function skeletonsAndToasts({page, t}: Phone): Locator {
  return page
    .getByRole('progressbar', {name: t('common.loading'), exact: true})
    .or(page.getByRole('status'));
}

export async function runTour(
  tour: Tour,
  {browser, previewUrl, language, viewport, largeText, onScreen}: Setting,
): Promise<void> {
  const server = await startDevServer();
  await addSampleShop(server);
  const phones: Phone[] = [];

  async function newPhone(): Promise<Phone> {
    const phone = new Phone(
      await browser.newPage({viewport, deviceScaleFactor: 2}),
      server,
    );
    phones.push(phone);
    if (largeText)
      phone.page.on('load', page => page.addStyleTag({content: LARGE_TEXT}));
    await phone.launch(previewUrl);
    await phone.chooseLanguage(language);
    return phone;
  }

  async function drawAsItIs(name: string, phone = phones[0]): Promise<void> {
    await phone.page.waitForTimeout(SETTLE_MS);
    await onScreen(name, phone);
  }

  async function draw(name: string, phone = phones[0]): Promise<void> {
    await phone.page.waitForTimeout(SETTLE_MS);
    await expect(skeletonsAndToasts(phone)).toHaveCount(0, {
      timeout: PATIENCE_MS,
    });
    await onScreen(name, phone);
  }

  try {
    const phone = await newPhone();
    await tour({phone, t: phone.t, language, newPhone, draw, drawAsItIs});
  } finally {
    for (const phone of phones) await phone.page.close();
    await server.close();
  }
}
