import {REPORT_NAMES, type ReportName} from '@domain/reports';
import {addDealing, addParty} from '../../driver/parties';
import {LOGINS} from '../../logins';
import {LARGEST_AMOUNT, LONGEST_NAME} from '../../sample/extremes';
import type {Stage, Tour} from '../tour';

async function drawReport(
  {t, draw, phone}: Stage,
  report: ReportName,
  name: string,
): Promise<void> {
  await phone.tap(`${t(`reports.${report}`)}…`);
  await draw(name, phone);
  await phone.page.mouse.move(180, 300);
  await phone.page.mouse.wheel(0, 600);
  await draw(`${name}-rows`, phone);
  await phone.tap(t('common.back'));
}

async function sampleShop(stage: Stage): Promise<void> {
  const {phone, t, draw} = stage;
  await phone.signIn(LOGINS.owner.phone);
  await phone.tap(t('tabs.reports'), t('statements.lastMonth'));
  await draw('reports');
  for (const name of REPORT_NAMES)
    await drawReport(stage, name, `report-${name}`);
  await phone.tap(t('reports.last12Months'), `${t('reports.cashFlow')}…`);
  await draw('report-cashFlow-months');
  await phone.tap(`${t('reports.collections')}…`);
  await draw('report-cashFlow-entries');
  await phone.set({pdfFails: true});
  await phone.tap(t('common.close'), t('reports.exportPdf'));
  await draw('report-pdf-failed');
}

async function newShop(stage: Stage): Promise<void> {
  const {phone, t, draw} = stage;
  await phone.signIn(LOGINS.newNumber.phone);
  await phone.setUpShop('Noor General Store');
  await phone.tap(t('tabs.reports'));
  await draw('reports-empty', phone);
  await phone.tap(`${t('reports.cashFlow')}…`);
  await draw('report-empty', phone);
  await phone.tap(t('common.back'));

  await addParty(phone, {name: LONGEST_NAME});
  await addDealing(phone, 'gave', LARGEST_AMOUNT, t('shop.cashWallet'));
  await phone.tap(t('common.back'), t('tabs.reports'));
  await draw('reports-largest', phone);
  for (const name of ['cashFlow', 'ageing'] as const)
    await drawReport(stage, name, `report-${name}-largest`);
  await phone.tap(t('statements.dates'));
  await phone.pickDay(t('statements.to'), '2020-01-01');
  await draw('reports-dates', phone);
}

export const tour: Tour = async stage => {
  await sampleShop(stage);
  await newShop({...stage, phone: await stage.newPhone()});
};
