import {expect, type Locator, type Page} from '@playwright/test';

import type {Day} from '@domain/days';
import {LANGUAGE_NAMES, type Language} from '@domain/languages';
import {withoutInvisibles} from '@domain/text';
import {TRANSLATORS, type Translate} from '@i18n/translate';
import type {Happening} from '../preview/happenings';
import type {Switches} from '../preview/switches';
import type {DevServer} from '../server/devServer';

const PATIENCE_MS = 40_000;
const CONTROLS = ['button', 'radio', 'tab', 'switch', 'checkbox'] as const;

/** Text as a person reads it: no direction marks, and one space for any gap. */
export function asRead(text: string): string {
  return withoutInvisibles(text).replace(/\s+/g, ' ').trim();
}

/** Matches a whole name, whatever gaps and direction marks are in it. A final "…" stands for the rest of the name. */
export function namePattern(name: string): RegExp {
  const GAP = '[\\s\\u2066-\\u2069]*';
  const letters = [...asRead(name).replaceAll(' ', '')].map(letter =>
    letter.replace(/[$()*+./?[\\\]^{|}]/, '\\$&'),
  );
  return new RegExp(`^${GAP}${letters.join(GAP).replace(/…$/, '.*')}${GAP}$`);
}

/** Uses the preview as a person would: by the words on its screen. */
export class Phone {
  t: Translate = TRANSLATORS.en;
  /** Every tap so far, for journeys that count them. */
  taps = 0;

  constructor(
    readonly page: Page,
    readonly server: DevServer,
  ) {}

  async launch(previewUrl: string): Promise<void> {
    await this.page.goto(`${previewUrl}/?server=${this.server.url}`);
  }

  /** Closes the app and opens it again. */
  async restart(): Promise<void> {
    await this.page.reload();
  }

  /** The dialog or sheet on top or, with none, the screen. */
  get front(): Locator {
    return this.page
      .locator('#root, [role=dialog]')
      .filter({visible: true})
      .last();
  }

  control(name: string): Locator {
    return CONTROLS.map(role =>
      this.front.getByRole(role, {name: namePattern(name)}),
    )
      .reduce((all, next) => all.or(next))
      .first();
  }

  field(label: string): Locator {
    return this.front.getByRole('textbox', {name: namePattern(label)});
  }

  private async giveUp(action: string): Promise<never> {
    throw new Error(
      `Could not ${action}. The screen says:${await this.words()}`,
    );
  }

  /** Taps each control in turn. "Bilal…" is the first whose name starts with Bilal. */
  async tap(...names: string[]): Promise<void> {
    for (const name of names) {
      await this.control(name)
        .click({timeout: PATIENCE_MS})
        .catch(() => this.giveUp(`tap "${name}"`));
      this.taps++;
    }
  }

  async type(label: string, text: string): Promise<void> {
    await this.field(label)
      .fill(text, {timeout: PATIENCE_MS})
      .catch(() => this.giveUp(`type in "${label}"`));
  }

  async pickDay(label: string, day: Day): Promise<void> {
    await this.tap(`${label}:…`);
    await this.page.locator('dialog input').fill(day);
    await this.page.locator('dialog [type=submit]').click();
  }

  /** Taps a control that opens the camera or the gallery, and hands it a picture. */
  async pickPhoto(name: string, picture: Buffer): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tap(name),
    ]);
    await chooser.setFiles({
      name: 'photo.png',
      mimeType: 'image/png',
      buffer: picture,
    });
  }

  /** All the words that show, in order. Screens behind the current one are left out. */
  async words(): Promise<string> {
    const text = await this.page.evaluate(() => {
      const walker = document.createTreeWalker(
        document.body,
        NodeFilter.SHOW_TEXT,
      );
      const parts: string[] = [];
      while (walker.nextNode()) {
        const box = walker.currentNode.parentElement;
        if (box?.checkVisibility() && !box.closest('[aria-hidden=true]'))
          parts.push(walker.currentNode.textContent ?? '');
      }
      return parts.join(' ');
    });
    return ` ${asRead(text)} `;
  }

  /** Waits for each run of whole words to show: "Rs 600" is not met by "Rs 6,000" or "Rs 600.50". */
  async sees(...texts: string[]): Promise<void> {
    for (const text of texts)
      await expect
        .poll(() => this.words(), {
          timeout: PATIENCE_MS,
          intervals: [50, 100, 250],
        })
        .toContain(` ${asRead(text)} `);
  }

  async doesNotSee(text: string): Promise<void> {
    await expect
      .poll(() => this.words(), {timeout: PATIENCE_MS})
      .not.toContain(` ${asRead(text)} `);
  }

  async set(switches: Switches): Promise<void> {
    await this.page.waitForFunction(() => 'setSwitches' in window);
    await this.page.evaluate(given => window.setSwitches(given), switches);
  }

  /** Sets the phone's clock to noon on a day in Lahore, and has the app look at it. */
  async setDay(day: Day): Promise<void> {
    await this.set({clockOffset: Date.parse(`${day}T07:00:00Z`) - Date.now()});
    await this.page.evaluate(() =>
      document.dispatchEvent(new Event('visibilitychange')),
    );
  }

  happenings(): Promise<Happening[]> {
    return this.page.evaluate(() => window.happenings());
  }

  /** On the first screen. */
  async chooseLanguage(language: Language): Promise<void> {
    await this.tap(LANGUAGE_NAMES[language]);
    this.t = TRANSLATORS[language];
  }

  async signIn(phone: string): Promise<void> {
    await this.type(this.t('common.phone'), phone);
    await this.tap(this.t('auth.sendCode'));
    await this.sees(this.t('auth.codeTitle'));
    await this.type(this.t('auth.code'), this.server.codeFor(phone));
  }

  async setUpShop(name: string, cash = ''): Promise<void> {
    await this.type(this.t('shop.name'), name);
    await this.type(this.t('shop.openingCash'), cash);
    await this.tap(this.t('shop.open'));
    await this.sees(this.t('home.newSale'));
  }
}
