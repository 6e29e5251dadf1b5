export async function createPhotoForm(uri: string): Promise<FormData> {
  const response = await fetch(uri);
  const form = new FormData();
  form.append('photo', await response.blob(), 'photo.jpg');
  return form;
}
