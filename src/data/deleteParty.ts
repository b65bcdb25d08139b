import {Refusal} from '@i18n/refusal';
import type {Books} from './books';
import {readPartyBalance} from './parties';
import {amend} from './save';

/** Hides a party that has nothing due. Its record and entries stay. */
export async function deleteParty(
  books: Books,
  partyId: string,
): Promise<void> {
  const {balance} = await readPartyBalance(books.db, partyId);
  if (balance !== 0) throw new Refusal('parties.settleToDelete');
  await amend(books, 'parties', partyId, {
    deletedAt: books.now().toISOString(),
  });
}
