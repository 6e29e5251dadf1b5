import {requestMediaLibraryPermissionsAsync} from 'expo-image-picker';
import {Linking} from 'react-native';
import {useSave} from '../../components/forms/useSave';
import {useConfirm} from '../../components/overlays/ConfirmProvider';
import {showErrorToast, showSuccessToast} from '../../components/overlays/toasts';
import {useRemovePhotoMutation, useUploadPhotoMutation} from '../../repositories/currentUser';
import {pickPhoto} from './pickPhoto';

export function usePhotoActions() {
  const confirm = useConfirm();
  const [requestUpload] = useUploadPhotoMutation();
  const [requestRemoval] = useRemovePhotoMutation();
  const [uploadPhoto, isUploading] = useSave(async (uri: string) => {
    await requestUpload(uri).unwrap();
    showSuccessToast('Saved your photo.');
  });
  const [removePhoto, isRemoving] = useSave(async () => {
    await requestRemoval().unwrap();
    showSuccessToast('Removed your photo.');
  });

  async function offerSettings() {
    const isConfirmed = await confirm({
      title: 'Photo access is off',
      message: 'To pick a profile photo, let Pinnie see your photos in Settings.',
      confirmLabel: 'Open settings',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) {
      await Linking.openSettings();
    }
  }

  async function choosePhoto() {
    const {granted} = await requestMediaLibraryPermissionsAsync();
    if (!granted) {
      await offerSettings();
      return;
    }
    try {
      const uri = await pickPhoto();
      if (uri) {
        await uploadPhoto(uri);
      }
    } catch {
      showErrorToast("We couldn't open that photo. Try another one.");
    }
  }

  return {choosePhoto, removePhoto, isBusy: isUploading || isRemoving};
}
