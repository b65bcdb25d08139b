import {LANGUAGES, type Language} from '@domain/languages';
import {openPhoneDb} from '@/data/phoneDb';
import {prepareOrClose} from '@/data/sqlite';
import type {Services} from '@/services';
import {fillStore, keepStore} from './keepStore';
import {resumeSession, useSession} from './session';
import {useSettings} from './settings';

function isLanguage(code: string): code is Language {
  return LANGUAGES.some(language => language === code);
}

/** Brings back what the phone remembers. It needs no network. */
export async function startUp(services: Services): Promise<void> {
  useSettings.setState({
    language: services.region().languages.find(isLanguage) ?? 'en',
  });
  const token = await services.token.read();
  const db = await openPhoneDb(services.openDatabase);
  await prepareOrClose(db, async () => {
    await fillStore(db, 'settings', useSettings);
    await fillStore(db, 'session', useSession);
  });
  keepStore(db, 'settings', useSettings);
  keepStore(db, 'session', useSession);
  resumeSession(token);
}
