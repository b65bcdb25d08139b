import type {Day} from '@domain/days';
import type {GaveOrGot} from '@domain/dealings';
import type {PartyType} from '@domain/records';
import type {Phone} from './Phone';

interface TypedParty {
  name: string;
  type?: PartyType;
  phone?: string;
  opening?: string;
  since?: Day;
}

/** From any tab. It ends on the new party's screen. */
export async function addParty(phone: Phone, party: TypedParty): Promise<void> {
  const {t} = phone;
  await phone.tap(t('tabs.parties'));
  await phone
    .control(t('parties.add'))
    .or(phone.control(t('parties.addCustomer')))
    .click();
  await phone.tap(t(`ledger.${party.type ?? 'customer'}`));
  await phone.type(t('common.name'), party.name);
  if (party.phone) await phone.type(t('common.phone'), party.phone);
  if (party.opening)
    await phone.type(t('ledger.openingBalance'), party.opening);
  if (party.since) await phone.pickDay(t('parties.owedSince'), party.since);
  await phone.tap(t('common.save'));
}

/** From any tab. */
export async function openParty(phone: Phone, name: string): Promise<void> {
  await phone.tap(phone.t('tabs.parties'), `${name}…`);
}

/** From a party's screen, where it also ends. */
export async function addDealing(
  phone: Phone,
  direction: GaveOrGot,
  amount: string,
  means?: string,
): Promise<void> {
  const {t} = phone;
  await phone.tap(t(direction === 'gave' ? 'ledger.youGave' : 'ledger.youGot'));
  await phone.type(t('common.amount'), amount);
  if (means) await phone.tap(means);
  await phone.tap(t('common.save'));
}
