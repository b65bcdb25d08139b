import type {Browser, Page} from '@playwright/test';

import type {Language} from '@domain/languages';
import {LIMITS} from '@domain/limits';
import {REPORT_NAMES} from '@domain/reports';
import type {Api} from '@/api/client';
import {fetchMembers} from '@/api/staff';
import {newEntry, newParty, newWallet} from '@/data/blanks';
import {openBooks} from '@/data/books';
import {save} from '@/data/save';
import {Computer} from '../driver/Computer';
import {LOCAL_OWNER, nodeServices} from '../localBooks';
import {LOGINS} from '../logins';
import {LONGEST_NAME} from '../sample/extremes';
import {addSampleShop} from '../sample/sampleShop';
import {serveBooks} from '../servedBooks';
import {startDevServer, type DevServer} from '../server/devServer';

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

async function walkAsSeller(
  computer: Computer,
  owner: Api,
  draw: Draw,
): Promise<void> {
  const {t, page} = computer;
  const members = await fetchMembers(owner);
  await computer.link(owner, members.find(({role}) => role === 'staff')?.id);
  await draw('seller');
  await page.evaluate(() => location.assign('#/reports'));
  await computer.sees(t('desktop.notForYou'));
  await draw('seller-refused');
  await computer.click(t('desktop.signOut'));
}

/** A new shop: empty, and then with the longest name and the largest amount. */
async function walkNewShop(
  computer: Computer,
  server: DevServer,
  draw: Draw,
): Promise<void> {
  const {t} = computer;
  const books = await openBooks(nodeServices(':memory:'), LOCAL_OWNER);
  await save(books, 'wallets', newWallet(books, {name: 'Cash', kind: 'cash'}));
  const {api, push} = await serveBooks(server, books, LOGINS.newNumber.phone);
  await computer.link(api);
  await draw('overview-empty');

  const party = newParty(books, {name: LONGEST_NAME});
  await save(books, 'parties', party);
  await save(
    books,
    'entries',
    newEntry(books, {kind: 'sale', partyId: party.id, total: LIMITS.amount}),
  );
  await push();
  await books.db.destroy();
  await computer.sees(LONGEST_NAME);
  await draw('overview-largest');
  await computer.click(t('tabs.parties'), LONGEST_NAME);
  await draw('party-largest');
  await computer.click(t('tabs.reports'), t('reports.ageing'));
  await draw('report-largest');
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
    const api = await addSampleShop(server);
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
    await walkAsSeller(computer, api, draw);
    await walkNewShop(computer, server, draw);
  } finally {
    await page.close();
    await server.close();
  }
}
