import sharp from 'sharp';

/** Returns a sharp pipeline for a red landscape image. */
export const createImage = () =>
  sharp({create: {width: 1200, height: 800, channels: 3, background: 'red'}});

export async function uploadPhoto(origin, user, content) {
  const form = new FormData();
  form.append('photo', new Blob([content]), 'photo.jpg');
  const response = await fetch(`${origin}/api/me/photo`, {
    method: 'PUT',
    headers: {authorization: `Bearer ${user.token}`},
    body: form,
  });
  return {status: response.status, body: await response.json()};
}
