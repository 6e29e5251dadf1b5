import {randomUUID} from 'node:crypto';
import type {User} from '@pinnie/contract/accounts';
import {LIMITS} from '@pinnie/contract/limits';
import sharp from 'sharp';
import type {Database} from '../db/database';
import {BadRequestError, NotFoundError, UnauthorizedError} from '../http/errors';
import {publishChange} from '../realtime/events';
import {getUser, publishRosterChange} from './profile';

// Uploads are untrusted, so every other decoder, such as SVG's, is disabled.
sharp.block({operation: ['VipsForeignLoad']});
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});

/** Returns an upright, square JPEG. sharp copies no metadata, such as the location, to its output. */
async function encodePhoto(upload: Buffer): Promise<Buffer> {
  try {
    return await sharp(upload, {
      autoOrient: true,
      limitInputPixels: LIMITS.photoMegapixels * 1_000_000,
    })
      .resize(LIMITS.photoSidePixels, LIMITS.photoSidePixels)
      .flatten({background: 'white'})
      .jpeg()
      .toBuffer();
  } catch {
    throw new BadRequestError(
      `We couldn't read that photo. Use a JPEG, PNG or WebP of up to ${LIMITS.photoMegapixels} megapixels.`,
    );
  }
}

/** Replaces the user's photo under a new path, or removes it when `upload` is null. */
export async function setPhoto(db: Database, userId: string, upload: Buffer | null): Promise<User> {
  const photo = upload && {userId, id: randomUUID(), jpeg: await encodePhoto(upload)};
  return db.transaction().execute(async trx => {
    await trx
      .updateTable('users')
      .set({photoUrl: photo && `/api/photos/${photo.id}`})
      .where('id', '=', userId)
      .returning('id')
      .executeTakeFirstOrThrow(() => new UnauthorizedError());
    await trx.deleteFrom('photos').where('userId', '=', userId).execute();
    if (photo) {
      await trx.insertInto('photos').values(photo).execute();
    }
    await publishChange(trx, {userIds: [userId]}, [{type: 'Me'}]);
    await publishRosterChange(trx, userId);
    return getUser(trx, userId);
  });
}

export async function getPhoto(db: Database, photoId: string): Promise<Buffer> {
  const {jpeg} = await db
    .selectFrom('photos')
    .select('jpeg')
    .where('id', '=', photoId)
    .executeTakeFirstOrThrow(() => new NotFoundError('photo'));
  return jpeg;
}
