import {canCreateEntry, type Actor} from './permissions';
import {
  ATTACHMENT_KINDS,
  type Attachment,
  type AttachmentKind,
  type EntryKind,
  type NamedEntry,
} from './records';

/** A photo with the entry that it belongs to. */
export interface EntryPhoto extends Attachment {
  entry: NamedEntry;
}

/** The entries that each kind of paper can stand for. */
const ENTRY_KINDS_OF: Record<AttachmentKind, EntryKind[]> = {
  supplier_invoice: ['purchase'],
  cash_receipt: ['payment_in', 'payment_out'],
  voucher: ['payment_in', 'payment_out'],
  handwritten: ['sale'],
};

/** The kinds of paper whose entries a member may write. */
export function papersFor(member: Actor): AttachmentKind[] {
  return ATTACHMENT_KINDS.filter(paper =>
    ENTRY_KINDS_OF[paper].every(kind =>
      canCreateEntry(member, {kind, reason: null}),
    ),
  );
}

/** What a photo is taken to show when it is added to an entry that is already in the book. */
export function usualPaperOf(kind: EntryKind): AttachmentKind {
  return (
    ATTACHMENT_KINDS.find(paper => ENTRY_KINDS_OF[paper].includes(kind)) ??
    'voucher'
  );
}
