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
