import {findTwin} from '@domain/partySearch';
import type {Party, Unsaved} from '@domain/records';
import type {Translate} from '@i18n/translate';
import type {Books} from '@/data/books';
import {listParties} from '@/data/parties';
import {askToSaveAnyway} from './askToSaveAnyway';
import {PartyRow} from './PartyRow';

/** True if the party may be saved: no other has its name or number, or the user saw the other and said to go on. */
export async function confirmNotTwin(
  books: Books,
  party: Unsaved<Party>,
  t: Translate,
): Promise<boolean> {
  const twin = findTwin(await listParties(books), party);
  if (!twin) return true;
  const isSamePhone = party.phone !== null && twin.phone === party.phone;
  return askToSaveAnyway(
    t,
    t(isSamePhone ? 'parties.samePhone' : 'parties.sameName'),
    <PartyRow party={{...twin, sharesName: true}} />,
  );
}
