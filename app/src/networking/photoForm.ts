export async function createPhotoForm(uri: string): Promise<FormData> {
  const form = new FormData();
  // React Native streams a part from its `uri`. The DOM's types know only `Blob`.
  form.append('photo', {uri, name: 'photo.jpg', type: 'image/jpeg'} as unknown as Blob);
  return form;
}
