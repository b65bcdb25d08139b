import {REPORT_NAMES} from '@domain/reports';
import {addParty} from '../../driver/parties';
import {LOGINS} from '../../logins';
import type {Tour} from '../tour';

export const tour: Tour = async ({phone, t, newPhone, draw}) => {
  await phone.signIn(LOGINS.owner.phone);
  await phone.tap(t('tabs.reports'), t('statements.lastMonth'));
  await draw('reports');
  for (const name of REPORT_NAMES) {
    await phone.tap(`${t(`reports.${name}`)}…`);
    await draw(`report-${name}`);
    await phone.page.mouse.move(180, 300);
    await phone.page.mouse.wheel(0, 600);
    await draw(`report-${name}-rows`);
    await phone.tap(t('common.back'));
  }
  await phone.tap(t('reports.last12Months'), `${t('reports.cashFlow')}…`);
  await draw('report-cashFlow-months');
  await phone.tap(`${t('reports.collections')}…`);
  await draw('report-cashFlow-entries');

  const other = await newPhone();
  await other.signIn('+923450000001');
  await other.setUpShop('Noor General Store');
  await other.tap(t('tabs.reports'));
  await draw('reports-empty', other);
  await other.tap(`${t('reports.cashFlow')}…`);
  await draw('report-empty', other);
  await other.tap(t('common.back'));
  await addParty(other, {
    name: 'Chaudhry Muhammad Akram Gujjar Dairy Farm and Milk Shop near the Railway Station',
    opening: '999999998.99',
  });
  await other.sees(t('ledger.youGave'));
  await other.tap(
    t('common.back'),
    t('tabs.reports'),
    `${t('reports.balances')}…`,
  );
  await draw('report-largest', other);
  await other.tap(t('common.back'), t('statements.dates'));
  await other.pickDay(t('statements.to'), '2020-01-01');
  await draw('reports-dates', other);
};
