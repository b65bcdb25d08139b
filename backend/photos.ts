import {randomUUID} from 'node:crypto';

import {imageFormatOf} from '@domain/images';
import type {Member} from '@domain/members';
import {idSchema} from '@domain/schemas';
import {HttpError} from './errors';
import {hasCode} from './fileStore';
import type {Parts} from './parts';
import {Histories} from './sync/Histories';
import {readFirstUse} from './sync/log';

export async function readPhoto(
  {files, vault}: Parts,
  shopId: string,
  storagePath: string,
): Promise<Buffer | null> {
  const sealed = await files.read(shopId, storagePath);
  return sealed && vault.open(shopId, sealed);
}

/** Whether the name now holds this photo, which it may have done already. */
async function keepAs(
  parts: Parts,
  shopId: string,
  name: string,
  photo: Buffer,
): Promise<boolean> {
  try {
    if (await parts.files.add(shopId, name, parts.vault.seal(shopId, photo)))
      return true;
  } catch (cause) {
    throw hasCode(cause, 'ENOSPC', 'EDQUOT')
      ? new HttpError(
          503,
          'storage_full',
          "The server's file storage is full",
          {cause},
        )
      : new HttpError(
          503,
          'unavailable',
          "The server's file storage cannot be written to",
          {cause},
        );
  }
  return (await readPhoto(parts, shopId, name))?.equals(photo) ?? false;
}

/** Stores a photo and gives its storage path: the name that it came with if that is a free `<uuid>.<format>`, or else a new one. */
export async function storePhoto(
  parts: Parts,
  shopId: string,
  name: string,
  photo: Buffer,
): Promise<string> {
  const format = imageFormatOf(photo);
  if (!format)
    throw new HttpError(
      415,
      'not_image',
      'The file is not a JPEG, PNG or WebP image',
    );

  const id = idSchema.safeParse(name.split('.')[0]);
  const isValidName = id.success && name === `${id.data}.${format}`;
  if (isValidName && (await keepAs(parts, shopId, name, photo))) return name;

  const newName = `${randomUUID()}.${format}`;
  await keepAs(parts, shopId, newName, photo);
  return newName;
}

/** A photo goes by the first record that named it, so attaching it to another entry reveals nothing. */
export async function canSeePhoto(
  {db, vault}: Parts,
  member: Member,
  storagePath: string,
): Promise<boolean> {
  const log = {db, vault, shopId: member.shopId};
  const use = await readFirstUse(log, storagePath);
  if (use?.table !== 'attachments') return true;
  const histories = await Histories.read(log, [use.record.entryId]);
  return histories.show(member, use) !== null;
}
