import {LIMITS} from '@pinnie/contract/limits';
import sharp from 'sharp';
import {expect, test} from 'vitest';
import {createCampus} from '../support/campus';
import {createImage, uploadPhoto} from '../support/photos';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
const {origin} = server;
const campus = await createCampus(server);
const jpeg = await createImage().jpeg().toBuffer();

async function uploadAndDownload(content) {
  const {body} = await uploadPhoto(origin, await campus.createUser(), content);
  const response = await fetch(origin + body.photoUrl);
  return sharp(await response.arrayBuffer());
}

test.each(['jpeg', 'png', 'webp'])('a %s upload is served as a square JPEG', async format => {
  const photo = await uploadAndDownload(await createImage().toFormat(format).toBuffer());

  expect(await photo.metadata()).toMatchObject({format: 'jpeg', width: 384, height: 384});
});

test('location metadata is removed', async () => {
  const upload = await createImage()
    .withExif({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '41/1 52/1 0/1'}})
    .jpeg()
    .toBuffer();

  const photo = await uploadAndDownload(upload);

  expect(await sharp(upload).metadata()).toHaveProperty('exif');
  expect(await photo.metadata()).not.toHaveProperty('exif');
});

test('the EXIF orientation is applied', async () => {
  // Orientation 3 rotates by 180 degrees, which moves the blue half to the top.
  const upload = await createImage()
    .extend({bottom: 800, background: 'blue'})
    .withMetadata({orientation: 3})
    .jpeg()
    .toBuffer();

  const photo = await uploadAndDownload(upload);

  const [red, , blue] = await photo.raw().toBuffer();
  expect(blue).toBeGreaterThan(red);
});

test('a new upload invalidates the previous path', async () => {
  const user = await campus.createUser();
  const previous = await uploadPhoto(origin, user, jpeg);

  const latest = await uploadPhoto(origin, user, jpeg);

  expect((await fetch(origin + previous.body.photoUrl)).status).toBe(404);
  expect((await fetch(origin + latest.body.photoUrl)).status).toBe(200);
});

test('a removed photo is no longer served', async () => {
  const user = await campus.createUser();
  const {body} = await uploadPhoto(origin, user, jpeg);

  expect(await user.delete('/me/photo')).toMatchObject({photoUrl: null});
  expect((await fetch(origin + body.photoUrl)).status).toBe(404);
});

test('an upload over the size limit is refused with the limit', async () => {
  const response = await uploadPhoto(
    origin,
    await campus.createUser(),
    Buffer.alloc(LIMITS.photoBytes + 1),
  );

  expect(response).toEqual({status: 413, body: {message: 'A photo can be at most 10 MB.'}});
});

test.each([
  ['text', 'not an image'],
  ['an empty file', ''],
  ['a truncated JPEG', jpeg.subarray(0, 1000)],
  ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
])('%s is refused, and the current photo stays', async (_description, content) => {
  const user = await campus.createUser();
  const {body} = await uploadPhoto(origin, user, jpeg);

  expect((await uploadPhoto(origin, user, content)).status).toBe(400);
  expect(await user.get('/me')).toMatchObject({photoUrl: body.photoUrl});
});

test('a body that is not multipart is refused', async () => {
  expect((await campus.admin.request('PUT', '/me/photo', {photo: 'a'})).status).toBe(400);
});

test('uploads are rate-limited per user', async () => {
  const user = await campus.createUser();
  await Promise.all(Array.from({length: 10}, () => uploadPhoto(origin, user, jpeg)));

  expect((await uploadPhoto(origin, user, jpeg)).status).toBe(429);
  expect((await uploadPhoto(origin, await campus.createUser(), jpeg)).status).toBe(200);
});
