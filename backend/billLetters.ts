import type {Member} from '@domain/members';
import type {Store} from './tables';

/** No I or O, which read as digits on a receipt. */
const LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';

/** A for the first phone, then B, and after Z, AA. */
function nthLetter(count: number): string {
  if (count === 0) return '';
  return (
    nthLetter(Math.floor((count - 1) / LETTERS.length)) +
    LETTERS[(count - 1) % LETTERS.length]
  );
}

/** A signed-in phone's letter. No letter is given twice in a shop, so no two phones print the same bill number. */
export async function billLetterOf(
  db: Store,
  sessionId: string,
  member: Member,
): Promise<string> {
  const session = await db
    .selectFrom('sessions')
    .select(['memberId', 'billLetter'])
    .where('id', '=', sessionId)
    .executeTakeFirstOrThrow();
  if (session.memberId === member.id && session.billLetter)
    return session.billLetter;

  const {lettersGiven} = await db
    .updateTable('shops')
    .set(row => ({lettersGiven: row('lettersGiven', '+', 1)}))
    .where('id', '=', member.shopId)
    .returning('lettersGiven')
    .executeTakeFirstOrThrow();
  const billLetter = nthLetter(lettersGiven);
  await db
    .updateTable('sessions')
    .set({memberId: member.id, billLetter})
    .where('id', '=', sessionId)
    .execute();
  return billLetter;
}
