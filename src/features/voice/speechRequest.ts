import type {Language} from '@domain/languages';
import {lastSeenFirst} from '@domain/partySearch';
import type {PartySummary} from '@/data/parties';

/** The most that Apple's recogniser is meant to be given. */
const MOST_HINTS = 100;

/** iOS matches a locale exactly, and has no English for Pakistan or Bangladesh. */
export function localeOf(language: Language, country: string): string {
  if (language === 'bn') return country === 'IN' ? 'bn-IN' : 'bn-BD';
  return language === 'ur' ? 'ur-PK' : `${language}-IN`;
}

export function likeliestNames(parties: readonly PartySummary[]): string[] {
  return lastSeenFirst(parties)
    .slice(0, MOST_HINTS)
    .map(party => party.name);
}
