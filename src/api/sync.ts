import {z} from 'zod';

import {imageFormatOf} from '@domain/images';
import {storagePathSchema} from '@domain/schemas';
import type {Op, PullAnswer, PushAnswer} from '@domain/sync';
import {answerOf, RequestFailure, type Api} from './client';

/** A megabyte takes minutes on a weak signal. */
const PHOTO_TIMEOUT_MS = 300_000;

const serverState = z.object({
  epoch: z.string(),
  receipt: z.string(),
  now: z.iso.datetime(),
});
const pushShape = serverState.extend({results: z.array(z.unknown())});
const pullShape = serverState.extend({
  changes: z.array(z.unknown()),
  since: z.int(),
  more: z.boolean(),
});
const uploadShape = z.object({storagePath: storagePathSchema});

export function pushOps(
  api: Api,
  ops: Op[],
  receipt: string | null,
): Promise<PushAnswer> {
  // A refusal is an answer too: it says which ops were taken before it.
  const validateStatus = (status: number): boolean =>
    [200, 403, 422].includes(status);
  return answerOf(
    api.post<PushAnswer>(
      '/sync/push',
      {ops, receipt, brief: true},
      {validateStatus},
    ),
    pushShape,
  );
}

export function pullPage(
  api: Api,
  params: {since: number; limit: number; receipt: string | null},
): Promise<PullAnswer> {
  return answerOf(api.get<PullAnswer>('/sync/pull', {params}), pullShape);
}

/** Gives the storage path that the server keeps the photo under. */
export async function uploadPhoto(api: Api, form: FormData): Promise<string> {
  const {storagePath} = await answerOf(
    api.postForm<{storagePath: string}>('/files', form, {
      timeout: PHOTO_TIMEOUT_MS,
    }),
    uploadShape,
  );
  return storagePath;
}

/** Null if the server has no such photo, as when the phone that took it has yet to send it. */
export async function downloadPhoto(
  api: Api,
  storagePath: string,
): Promise<Uint8Array<ArrayBuffer> | null> {
  const {status, data} = await api.get<ArrayBuffer>(`/files/${storagePath}`, {
    responseType: 'arraybuffer',
    timeout: PHOTO_TIMEOUT_MS,
    validateStatus: code => code === 200 || code === 404,
  });
  if (status === 404) return null;
  const photo = new Uint8Array(data);
  if (!imageFormatOf(photo)) throw new RequestFailure('unreachable');
  return photo;
}
