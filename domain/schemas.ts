import {z} from 'zod';

import {isTimeZone} from './days';
import {brokenRule} from './entryRules';
import {LANGUAGES} from './languages';
import {EARLIEST_DAY, LIMITS} from './limits';
import {
  ATTACHMENT_KINDS,
  ENTRY_KINDS,
  PARTY_TYPES,
  WALLET_KINDS,
  type Records,
  type Table,
  type Unsaved,
} from './records';

const orNull = <T>(schema: z.ZodType<T>): z.ZodType<T | null> =>
  schema.nullable().default(null);
const textOrEmpty = (max: number): z.ZodType<string> =>
  z
    .string()
    .max(max)
    .nullish()
    .transform(text => text ?? '');

export const idSchema = z.guid().toLowerCase();
export const daySchema = z.iso
  .date()
  .refine(day => day >= EARLIEST_DAY, `the day is before ${EARLIEST_DAY}`);
export const instantSchema = z.iso
  .datetime()
  .transform(text =>
    /\.\d{3}Z$/.test(text) ? text : new Date(text).toISOString(),
  );
export const e164Schema = z
  .string()
  .regex(/^\+[1-9]\d{6,14}$/, 'a phone number must be in E.164 form');

const name = z.string().trim().min(1).max(LIMITS.name);
const amount = z.int().min(0).max(LIMITS.amount);
const amountEitherWay = z.int().min(-LIMITS.amount).max(LIMITS.amount);
const quantity = z.int().min(0).max(LIMITS.quantity);
/** A plain file name, so that no record can point outside the photos' folder. */
export const storagePathSchema = z
  .string()
  .regex(/^[\w-]{1,100}\.(jpg|png|webp)$/, 'not the path of a stored image');

export const shopSchema = z.object({
  id: idSchema,
  name,
  phone: e164Schema,
  address: textOrEmpty(LIMITS.address),
  currency: z.string().regex(/^[A-Z]{3}$/),
  country: z.string().regex(/^[A-Z]{2}$/),
  timeZone: z.string().max(64).refine(isTimeZone, 'not a time zone'),
  logoUrl: orNull(storagePathSchema),
  closingLine: orNull(z.string().max(LIMITS.closingLine)),
});

const partySchema = z
  .object({
    id: idSchema,
    name,
    phone: orNull(e164Schema),
    type: z.enum(PARTY_TYPES),
    creditDays: z.int().min(0).max(LIMITS.creditDays),
    openingBalance: amountEitherWay,
    openingDate: orNull(daySchema),
    language: orNull(z.enum(LANGUAGES)),
    deletedAt: orNull(instantSchema),
  })
  .refine(
    party => party.openingBalance === 0 || party.openingDate !== null,
    'an opening balance needs its date',
  );

const itemSchema = z.object({
  id: idSchema,
  name,
  unit: textOrEmpty(LIMITS.unit),
  salePrice: amount,
  openingQty: quantity,
  openingCost: amount,
  lowStockAt: orNull(quantity),
});

const walletSchema = z.object({
  id: idSchema,
  name,
  kind: z.enum(WALLET_KINDS),
  openingBalance: amountEitherWay,
  payTo: orNull(z.string().max(LIMITS.payTo)),
});

const lineSchema = z.object({
  id: idSchema,
  itemId: orNull(idSchema),
  description: textOrEmpty(LIMITS.description),
  qty: quantity,
  unitPrice: amount,
  lineTotal: amount,
});

const entrySchema = z
  .object({
    id: idSchema,
    kind: z.enum(ENTRY_KINDS),
    date: daySchema,
    partyId: orNull(idSchema),
    billNo: orNull(z.string().max(LIMITS.billNo)),
    total: amount,
    discount: amount,
    paid: amount,
    walletId: orNull(idSchema),
    toWalletId: orNull(idSchema),
    note: textOrEmpty(LIMITS.note),
    reason: orNull(z.enum(['goods', 'discount'])),
    source: z.enum(['manual', 'voice', 'scan']),
    status: z.enum(['active', 'void']),
    createdAt: instantSchema,
    lines: z.array(lineSchema).max(LIMITS.linesInBill),
  })
  .superRefine((entry, context) => {
    // The rules do arithmetic, so they run only on fields that are each in range.
    const message = context.issues.length === 0 && brokenRule(entry);
    if (message) context.addIssue({code: 'custom', message});
  });

/** What each table accepts. The phone checks a record with these before it saves, and the server before it stores. */
export const RECORD_SCHEMAS: {[T in Table]: z.ZodType<Unsaved<Records[T]>>} = {
  shops: shopSchema,
  parties: partySchema,
  items: itemSchema,
  wallets: walletSchema,
  entries: entrySchema,
  attachments: z.object({
    id: idSchema,
    entryId: idSchema,
    storagePath: storagePathSchema,
    kind: z.enum(ATTACHMENT_KINDS),
    takenAt: instantSchema,
  }),
};
