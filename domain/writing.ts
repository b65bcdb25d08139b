/** What a member may write. */
import {can, canChangeEntry, canCreateEntry} from './permissions';
import type {
  AnyRecord,
  Attachment,
  Entry,
  Item,
  Party,
  Unsaved,
  UnsavedChange,
} from './records';
import {canSeeEntry, type Viewer} from './sight';

function canWriteParty(
  member: Viewer,
  party: Unsaved<Party>,
  current?: Party,
): boolean {
  const deletes = party.deletedAt !== null && !current?.deletedAt;
  if (deletes) return can(member, 'deleteParties');
  const isPlainNewCustomer =
    !current && party.type === 'customer' && party.openingBalance === 0;
  return can(member, isPlainNewCustomer ? 'addCustomer' : 'manageParties');
}

function canWriteEntry(
  member: Viewer,
  entry: Unsaved<Entry>,
  current?: Entry,
): boolean {
  if (current)
    return (
      canSeeEntry(member, current) &&
      canChangeEntry(member, current) &&
      canChangeEntry(member, entry)
    );
  return entry.status === 'void'
    ? canChangeEntry(member, entry)
    : canCreateEntry(member, entry);
}

function canWriteAttachment(
  member: Viewer,
  entry: Entry,
  current?: Attachment,
): boolean {
  const isAnothers = current && current.createdBy !== member.id;
  return (
    canSeeEntry(member, entry) &&
    (isAnothers ? canChangeEntry(member, entry) : canCreateEntry(member, entry))
  );
}

/** `standing` finds the version of a record that stands, if the shop has one. */
export function canWrite(
  member: Viewer,
  {table, record}: UnsavedChange,
  standing: (id: string) => AnyRecord | undefined,
): boolean {
  const current = standing(record.id);
  switch (table) {
    case 'shops':
      return can(member, 'manageShop');
    case 'wallets':
      return can(member, 'manageWallets');
    case 'items':
      return can(member, 'manageStock');
    case 'parties':
      return canWriteParty(member, record, current as Party | undefined);
    case 'entries':
      return canWriteEntry(member, record, current as Entry | undefined);
    case 'attachments':
      return canWriteAttachment(
        member,
        standing(record.entryId) as Entry,
        current as Attachment | undefined,
      );
  }
}

/** The fields of a saved record that only the owner changes. They outlast anyone else's edit. */
export function ownersFields({
  table,
  record,
}: UnsavedChange): Partial<Party> | Partial<Item> {
  if (table === 'parties') {
    const {openingBalance, openingDate, deletedAt} = record;
    return {openingBalance, openingDate, deletedAt};
  }
  if (table === 'items')
    return {openingQty: record.openingQty, openingCost: record.openingCost};
  return {};
}
