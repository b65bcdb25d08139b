import type {Books} from './books';
import {readValue, writeValue} from './keptValues';
import {readSharedStatements} from './sharedStatements';

const HIDDEN_KEY = 'firstStepsHidden';

/** A book with more entries than this needs no showing round. */
const ENTRIES_IN_NEW_BOOK = 20;

export interface FirstSteps {
  /** Null until there is a customer. */
  customerId: string | null;
  hasSold: boolean;
  hasSharedStatement: boolean;
}

export async function readAnyCustomerId({
  db,
}: Pick<Books, 'db'>): Promise<string | null> {
  const customer = await db
    .selectFrom('parties')
    .select('id')
    .where('type', '=', 'customer')
    .where('deletedAt', 'is', null)
    .limit(1)
    .executeTakeFirst();
  return customer?.id ?? null;
}

/** How far a new shop has got. Null once it has done all three, is under way, or has hidden them. */
export async function readFirstSteps({db}: Books): Promise<FirstSteps | null> {
  const entries = await db
    .selectFrom('entries')
    .select('kind')
    .limit(ENTRIES_IN_NEW_BOOK + 1)
    .execute();
  if (entries.length > ENTRIES_IN_NEW_BOOK || (await readValue(db, HIDDEN_KEY)))
    return null;

  const steps = {
    customerId: await readAnyCustomerId({db}),
    hasSold: entries.some(entry => entry.kind === 'sale'),
    hasSharedStatement:
      Object.keys(await readSharedStatements({db})).length > 0,
  };
  return Object.values(steps).every(Boolean) ? null : steps;
}

export function hideFirstSteps({db}: Books): Promise<void> {
  return writeValue(db, HIDDEN_KEY, true);
}
