/** Each step starts from any tab, and ends on the Cashbook tab. */
import type {Day} from '@domain/days';
import type {WalletKind} from '@domain/records';
import type {Phone} from './Phone';

interface TypedWallet {
  kind: WalletKind;
  name?: string;
  opening?: string;
  payTo?: string;
}

interface TypedCash {
  amount: string;
  note: string;
  wallet?: string;
  date?: Day;
}

export async function addWallet(
  phone: Phone,
  wallet: TypedWallet,
): Promise<void> {
  const {t} = phone;
  await phone.tap(
    t('tabs.cashbook'),
    t('cashbook.wallets'),
    t('cashbook.addWallet'),
    t(`cashbook.${wallet.kind}Kind`),
  );
  if (wallet.name) await phone.type(t('common.name'), wallet.name);
  if (wallet.opening)
    await phone.type(t('cashbook.openingBalance'), wallet.opening);
  // Its label differs with the kind.
  if (wallet.payTo)
    await phone.front.getByRole('textbox').last().fill(wallet.payTo);
  await phone.tap(t('common.save'));
}

async function writeCash(
  phone: Phone,
  button: string,
  cash: TypedCash,
): Promise<void> {
  const {t} = phone;
  await phone.tap(t('tabs.cashbook'), button);
  await phone.type(t('common.amount'), cash.amount);
  await phone.type(t('cashbook.whatFor'), cash.note);
  if (cash.wallet) await phone.tap(cash.wallet);
  if (cash.date) await phone.pickDay(t('common.date'), cash.date);
  await phone.tap(t('common.save'));
}

export function cashIn(phone: Phone, cash: TypedCash): Promise<void> {
  return writeCash(phone, phone.t('ledger.cashIn'), cash);
}

export function cashOut(phone: Phone, cash: TypedCash): Promise<void> {
  return writeCash(phone, phone.t('ledger.cashOut'), cash);
}

export async function transfer(
  phone: Phone,
  typed: {amount: string; from: string; to: string},
): Promise<void> {
  const {t} = phone;
  await phone.tap(t('tabs.cashbook'), t('ledger.transfer'));
  await phone.type(t('common.amount'), typed.amount);
  for (const side of ['from', 'to'] as const) {
    await phone.front
      .getByRole('radiogroup', {name: t(`cashbook.${side}`), exact: true})
      .getByRole('radio', {name: typed[side], exact: true})
      .click();
  }
  await phone.tap(t('common.save'));
}

export async function countCash(phone: Phone, amount: string): Promise<void> {
  const {t} = phone;
  await phone.tap(t('tabs.cashbook'), t('cashbook.countCash'));
  await phone.type(t('cashbook.counted'), amount);
  await phone.tap(t('common.save'));
}
