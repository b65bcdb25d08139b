import type {SendSms} from './sms';
import type {Store} from './tables';
import type {Vault} from './vault';

/** What the routes are handed. */
export interface Parts {
  db: Store;
  vault: Vault;
  sendSms: SendSms;
  now(): Date;
}
