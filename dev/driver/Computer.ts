import {readFile} from 'node:fs/promises';
import {expect, type Page} from '@playwright/test';
import jsQR from 'jsqr';
import UPNG from 'upng-js';

import {LANGUAGE_NAMES, type Language} from '@domain/languages';
import {TRANSLATORS, type Translate} from '@i18n/translate';
import type {Api} from '@/api/client';
import {linkDesktop} from '@/api/desktop';
import {asRead, namePattern} from './Phone';

const PATIENCE = {timeout: 20_000, intervals: [50, 100]};

/** Uses the desktop page as a person would: by the words on its screen. */
export class Computer {
  t: Translate = TRANSLATORS.en;

  constructor(readonly page: Page) {}

  /** Reads the QR code from a picture of the screen. */
  async code(): Promise<string> {
    await this.page.getByRole('img', {name: this.t('desktop.code')}).waitFor();
    const picture = UPNG.decode(
      new Uint8Array(await this.page.screenshot()).buffer,
    );
    const [pixels] = UPNG.toRGBA8(picture);
    const found = jsQR(
      new Uint8ClampedArray(pixels),
      picture.width,
      picture.height,
    );
    if (!found) throw new Error('The QR code cannot be read');
    return found.data;
  }

  /** Links it through the API, as a phone does after a scan. */
  async link(phone: Api, memberId?: string): Promise<void> {
    await linkDesktop(phone, await this.code(), memberId);
    await this.page.getByRole('navigation').first().waitFor(PATIENCE);
  }

  /** Clicks the first link, button or chip of each name in turn. */
  async click(...names: string[]): Promise<void> {
    for (const name of names) {
      const [link, button, chip] = (['link', 'button', 'radio'] as const).map(
        role => this.page.getByRole(role, {name: namePattern(name)}),
      );
      await link.or(button).or(chip).first().click(PATIENCE);
    }
  }

  async chooseLanguage(language: Language): Promise<void> {
    await this.click(LANGUAGE_NAMES[language]);
    this.t = TRANSLATORS[language];
  }

  search(text: string): Promise<void> {
    return this.page.getByRole('searchbox').fill(text);
  }

  pickDay(end: 'from' | 'to', day: string): Promise<void> {
    return this.page
      .getByLabel(this.t(`statements.${end}`), {exact: true})
      .fill(day);
  }

  async words(): Promise<string> {
    return ` ${asRead(await this.page.locator('body').innerText())} `;
  }

  /** Waits for each run of whole words to show. */
  async sees(...texts: string[]): Promise<void> {
    for (const text of texts)
      await expect
        .poll(() => this.words(), PATIENCE)
        .toContain(` ${asRead(text)} `);
  }

  async doesNotSee(text: string): Promise<void> {
    await expect.poll(() => this.words(), PATIENCE).not.toContain(text);
  }

  async exportCsv(): Promise<string> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.click(this.t('desktop.exportCsv')),
    ]);
    return readFile(await download.path(), 'utf8');
  }
}
