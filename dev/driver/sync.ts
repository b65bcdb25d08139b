import {fetchMe} from '@/api/account';
import {createApi, type Api} from '@/api/client';
import type {Phone} from './Phone';

/** Calls the server as a signed-in phone does. */
export async function apiOf(phone: Phone): Promise<Api> {
  const token = await phone.page.evaluate(() => localStorage.getItem('token'));
  return createApi(phone.server.url, token);
}

/** The number that a phone is signed in with. */
export async function numberOf(phone: Phone): Promise<string> {
  return (await fetchMe(await apiOf(phone))).phone;
}

/** From a party's screen, where it also ends: changes the amount of their latest "You gave". */
export async function editLatestGave(
  phone: Phone,
  amount: string,
): Promise<void> {
  const {t} = phone;
  await phone.tap(
    `${t('ledger.youGave')} ${t('ledger.goods')}…`,
    t('common.edit'),
  );
  await phone.type(t('common.amount'), amount);
  await phone.tap(t('common.save'), t('common.back'));
}

/** Lets a restore have its first few changes, and then cuts it off, until `page.unrouteAll()`. */
export async function cutRestoreAfter(
  phone: Phone,
  changes: number,
): Promise<void> {
  await phone.page.route(/\/sync\/pull/, route => {
    const url = route.request().url();
    return url.includes('since=0')
      ? route.continue({url: url.replace(/limit=\d+/, `limit=${changes}`)})
      : route.abort();
  });
}
