import type {Day} from './days';
import type {Party} from './records';
import {compareText, searchKey} from './text';

export type SearchableParty = Pick<Party, 'id' | 'phone'> & {nameKey: string};

/** The parties whose name or number holds what was typed. A number may be typed with its leading 0. */
export function searchParties<P extends SearchableParty>(
  parties: P[],
  typed: string,
): P[] {
  const key = searchKey(typed);
  if (key === '') return parties;
  const words = key.split(' ');
  const digits = /^[+(]*\d[\d ()-]*$/.test(key)
    ? key.replace(/\D/g, '').replace(/^0+/, '')
    : null;
  return parties.filter(
    party =>
      words.every(word => party.nameKey.includes(word)) ||
      (digits !== null && party.phone?.includes(digits)),
  );
}

/** Another party with the same number or, failing that, the same name. */
export function findTwin<P extends SearchableParty>(
  parties: P[],
  party: Pick<Party, 'id' | 'name' | 'phone'>,
): P | undefined {
  const others = parties.filter(other => other.id !== party.id);
  const nameKey = searchKey(party.name);
  return (
    others.find(other => party.phone !== null && other.phone === party.phone) ??
    others.find(other => other.nameKey === nameKey)
  );
}

/** Those with the latest entries come first. */
export function lastSeenFirst<P extends {lastEntryDate: Day | null}>(
  parties: readonly P[],
): P[] {
  return [...parties].sort((a, b) =>
    compareText(b.lastEntryDate ?? '', a.lastEntryDate ?? ''),
  );
}
