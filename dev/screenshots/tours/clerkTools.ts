import type {Permission} from '@domain/members';
import {openLinkDesktop} from '../../driver/linking';
import type {Phone} from '../../driver/Phone';
import {fillInvoice, MADINA_BILL, takePhoto} from '../../driver/scanner';
import {addClerk} from '../../driver/staff';
import {speak} from '../../driver/voice';
import {LOGINS} from '../../logins';
import type {Tour} from '../tour';

/** Voice, the scanner, search and the rest, for clerks who each have one job. */
export const tour: Tour = async ({phone, t, newPhone, draw}) => {
  async function clerkWho(
    number: string,
    ...may: Permission[]
  ): Promise<Phone> {
    await addClerk(phone, {phone: number, may});
    const clerk = await newPhone();
    await clerk.signIn(number);
    await clerk.tap(t('staff.stay'));
    return clerk;
  }

  await phone.signIn(LOGINS.owner.phone);
  await phone.sees(t('home.newSale'));

  const seller = await clerkWho('+923450000011', 'sell');
  await seller.tap(t('home.search'));
  await draw('seller-search', seller);
  await seller.tap(t('common.back'));
  await takePhoto(seller);
  await seller.type(t('common.amount'), '750');
  await seller.tap(t('scanner.paidNow'));
  await draw('seller-scan', seller);
  await seller.tap(t('common.back'), t('common.discard'));
  await openLinkDesktop(seller);
  await draw('seller-link-desktop', seller);
  await seller.page.close();

  const cashier = await clerkWho('+923450000012', 'collect', 'parties');
  await speak(cashier, t('voice.exampleGoods'));
  await draw('cashier-voice', cashier);
  await cashier.tap(t('common.back'), t('common.discard'));
  await takePhoto(cashier);
  await cashier.sees(t('scanner.whichPaper'));
  await draw('cashier-scan', cashier);
  await cashier.page.close();

  const storekeeper = await clerkWho('+923450000013', 'stock');
  await takePhoto(storekeeper);
  await fillInvoice(storekeeper, {...MADINA_BILL, amount: '13900'});
  await draw('storekeeper-scan', storekeeper);
};
