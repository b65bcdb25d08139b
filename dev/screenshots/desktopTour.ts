import type {Browser, Page} from '@playwright/test';

import type {Language} from '@domain/languages';
import {REPORT_NAMES} from '@domain/reports';
import {createApi} from '@/api/client';
import {Computer} from '../driver/Computer';
import {LOGINS} from '../logins';
import {addSampleShop} from '../sample/sampleShop';
import {startDevServer} from '../server/devServer';

type Draw = (name: string) => Promise<void>;

async function walkTheBooks(computer: Computer, draw: Draw): Promise<void> {
  const {t, page} = computer;
  async function show(name: string, ...clicks: string[]): Promise<void> {
    await computer.click(...clicks);
    await draw(name);
  }

  await draw('overview');
  await show('parties', t('tabs.parties'));
  await show('party', 'Bilal');
  await show('statement', t('statements.open'));
  await show('bills', t('common.close'), t('desktop.bills'));
  await show('bill', 'Bilal');
  await show('items', t('tabs.items'));
  await show('item', 'Sugar');
  await show('cashbook', t('tabs.cashbook'));
  await computer.search('no such thing');
  await draw('no-match');
  await computer.click(t('tabs.reports'), t('statements.lastMonth'));
  for (const name of REPORT_NAMES)
    await show(`report-${name}`, t(`reports.${name}`));
  await computer.pickDay('to', '2020-01-01');
  await page.context().setOffline(true);
  await computer.sees(t('desktop.offline'));
  await draw('offline');
  await page.context().setOffline(false);
  await computer.click(t('desktop.signOut'));
  await computer.code();
  await draw('signed-out');
}

/** Walks through every view of the desktop page, with the sample shop on a server of its own. */
export async function tourDesktop(
  browser: Browser,
  language: Language,
  onView: (name: string, page: Page) => Promise<unknown>,
): Promise<void> {
  const server = await startDevServer();
  const page = await browser.newPage({viewport: {width: 1366, height: 768}});
  const draw: Draw = async name => {
    await page.waitForTimeout(200);
    await onView(name, page);
  };
  try {
    await addSampleShop(server);
    const api = createApi(server.url, await server.signIn(LOGINS.owner.phone));
    const computer = new Computer(page);
    await page.goto(server.url);
    await computer.chooseLanguage(language);
    await computer.code();
    await draw('link');
    await page.route(
      '**/sync/pull*',
      route => draw('loading').then(() => route.continue()),
      {times: 1},
    );
    await computer.link(api);
    await walkTheBooks(computer, draw);
  } finally {
    await page.close();
    await server.close();
  }
}
