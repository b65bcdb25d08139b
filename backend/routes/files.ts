import multipart from '@fastify/multipart';
import type {FastifyInstance, FastifyRequest} from 'fastify';

import {mediaTypeOf} from '@domain/images';
import {LIMITS} from '@domain/limits';
import {storagePathSchema} from '@domain/schemas';
import {HttpError} from '../errors';
import {hasCode} from '../fileStore';
import type {Parts} from '../parts';
import {canSeePhoto, readPhoto, storePhoto} from '../photos';
import {memberOf, readerOf} from '../callers';

async function uploadOf(
  request: FastifyRequest,
): Promise<{name: string; content: Buffer}> {
  try {
    const file = await request.file();
    if (file)
      return {name: file.filename ?? '', content: await file.toBuffer()};
  } catch (error) {
    if (hasCode(error, 'FST_REQ_FILE_TOO_LARGE'))
      throw new HttpError(
        413,
        'too_large',
        `The file is too large: a photo has ${LIMITS.photoBytes} bytes at most`,
      );
  }
  throw new HttpError(
    400,
    'invalid',
    'The body must be a multipart form with one file',
  );
}

export function fileRoutes(app: FastifyInstance, parts: Parts): void {
  app.register(async uploads => {
    await uploads.register(multipart, {
      limits: {
        fileSize: LIMITS.photoBytes,
        files: 1,
        fields: 10,
        fieldSize: 1000,
      },
    });
    uploads.post('/files', async request => {
      const {shopId} = await memberOf(parts, request);
      const {name, content} = await uploadOf(request);
      return {storagePath: await storePhoto(parts, shopId, name, content)};
    });
  });

  app.get<{Params: {storagePath: string}}>(
    '/files/:storagePath',
    async (request, reply) => {
      const member = await readerOf(parts, request);
      const {storagePath} = request.params;
      const photo =
        storagePathSchema.safeParse(storagePath).success &&
        (await canSeePhoto(parts, member, storagePath)) &&
        (await readPhoto(parts, member.shopId, storagePath));
      if (!photo) throw new HttpError(404, 'not_found', 'No such file');
      return reply
        .type(mediaTypeOf(storagePath))
        .header('x-content-type-options', 'nosniff')
        .send(photo);
    },
  );
}
