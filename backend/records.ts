import type {Records, Shop, Table} from '@domain/records';
import type {Parts} from './parts';
import type {Vault} from './vault';

export function sealRecord(
  vault: Vault,
  shopId: string,
  record: Records[Table],
): Buffer {
  return vault.seal(shopId, Buffer.from(JSON.stringify(record)));
}

export function openRecord<R>(vault: Vault, shopId: string, body: Buffer): R {
  return JSON.parse(vault.open(shopId, body).toString());
}

export async function readShop(
  {db, vault}: Pick<Parts, 'db' | 'vault'>,
  shopId: string,
): Promise<Shop> {
  const {body} = await db
    .selectFrom('changes')
    .select('body')
    .where('shopId', '=', shopId)
    .where('recordId', '=', shopId)
    .where('tableName', '=', 'shops')
    .where('superseded', '=', 0)
    .orderBy('revision', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow();
  return openRecord(vault, shopId, body);
}

/** Whether the vault has the key that the database's records, if any, were sealed with. */
export async function opensRecords({
  db,
  vault,
}: Pick<Parts, 'db' | 'vault'>): Promise<boolean> {
  const row = await db
    .selectFrom('changes')
    .select(['shopId', 'body'])
    .limit(1)
    .executeTakeFirst();
  try {
    if (row) vault.open(row.shopId, row.body);
    return true;
  } catch {
    return false;
  }
}
