import multipart from '@fastify/multipart';
import {LIMITS} from '@pinnie/contract/limits';
import type {FastifyRequest} from 'fastify';
import type {RouteContext} from '../context';
import type {Api} from '../http/api';
import {BadRequestError, HttpError} from '../http/errors';
import {RATE_LIMITS} from '../http/rateLimits';
import {idParams} from '../http/validation';
import {getPhoto, setPhoto} from './photos';

async function readFilePart(request: FastifyRequest) {
  try {
    const part = await request.file({throwFileSizeLimit: false});
    return part && {content: await part.toBuffer(), isTruncated: part.file.truncated};
  } catch {
    throw new BadRequestError('Send the photo as the only part of a multipart form.');
  }
}

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  const part = await readFilePart(request);
  if (!part) {
    throw new BadRequestError('Choose a photo to upload.');
  }
  if (part.isTruncated) {
    throw new HttpError(413, `A photo can be at most ${LIMITS.photoBytes / 1024 ** 2} MB.`);
  }
  return part.content;
}

/** Needs its own plugin scope, so that no other route accepts multipart bodies. */
export async function registerPhotoRoutes(api: Api, {db}: RouteContext): Promise<void> {
  await api.register(multipart, {limits: {fileSize: LIMITS.photoBytes, files: 1, fields: 0}});

  api.put('/me/photo', {config: {rateLimit: RATE_LIMITS.photoChange}}, async request =>
    setPhoto(db, request.viewer.userId, await readUpload(request)),
  );

  api.delete('/me/photo', {config: {rateLimit: RATE_LIMITS.photoChange}}, ({viewer}) =>
    setPhoto(db, viewer.userId, null),
  );

  // An image element sends no token. The random id, given only to schoolmates, is the credential.
  api.get(
    '/photos/:id',
    {config: {access: 'public'}, schema: {params: idParams}},
    async ({params}, reply) => {
      const jpeg = await getPhoto(db, params.id);
      return reply
        .type('image/jpeg')
        .header('cache-control', 'private, max-age=604800, immutable')
        .send(jpeg);
    },
  );
}
