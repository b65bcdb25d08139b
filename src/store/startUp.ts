import {LANGUAGES, type Language} from '@domain/languages';
import {openPhoneDb} from '@/data/phoneDb';
import type {Services} from '@/services';
import {keepStore} from './keepStore';
import {resumeSession, useSession} from './session';
import {useSettings} from './settings';
import {showFailure} from './toast';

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
  await keepStore(db, 'settings', useSettings, showFailure);
  await keepStore(db, 'session', useSession, showFailure);
  resumeSession(token);
}
