import type {FileStore} from './fileStore';
import type {SendSms} from './sms';
import type {Store} from './tables';
import type {Vault} from './vault';

/** What the routes are handed. */
export interface Parts {
  db: Store;
  /** Tells this database from a copy of it that was loaded from a dump. */
  databaseMark(): Promise<string>;
  files: FileStore;
  vault: Vault;
  sendSms: SendSms;
  now(): Date;
}
