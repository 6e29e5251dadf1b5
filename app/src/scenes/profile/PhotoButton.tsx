import camera from '@iconify-icons/mdi/camera';
import imageOutline from '@iconify-icons/mdi/image-outline';
import trashCanOutline from '@iconify-icons/mdi/trash-can-outline';
import type {User} from '@pinnie/contract/accounts';
import {ActivityIndicator, View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Icon} from '../../components/Icon';
import {useShowMenu} from '../../components/overlays/menu';
import {Touchable} from '../../components/Touchable';
import {RADIUS} from '../../styles/layout';
import {createThemedStyles, usePalette} from '../../styles/theme';
import {usePhotoActions} from './usePhotoActions';

export function PhotoButton({user}: {user: User}) {
  const styles = useStyles();
  const palette = usePalette();
  const showMenu = useShowMenu();
  const {choosePhoto, removePhoto, isBusy} = usePhotoActions();

  function showPhotoMenu() {
    showMenu({
      title: 'Profile photo',
      actions: [
        {label: 'Choose a new photo', icon: imageOutline, writes: true, onPress: choosePhoto},
        {
          label: 'Remove photo',
          icon: trashCanOutline,
          writes: true,
          isDestructive: true,
          onPress: removePhoto,
        },
      ],
    });
  }

  return (
    <Touchable
      writes
      aria-label={user.photoUrl ? 'Change photo' : 'Add a photo'}
      disabled={isBusy}
      style={styles.button}
      onPress={user.photoUrl ? showPhotoMenu : choosePhoto}>
      <Avatar userId={user.id} name={user.displayName} photoUrl={user.photoUrl} size={96} />
      <View aria-hidden style={styles.badge}>
        {isBusy ? (
          <ActivityIndicator color={palette.onFill} />
        ) : (
          <Icon source={camera} size={16} color="onFill" />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(palette => ({
  button: {alignSelf: 'center'},
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -2,
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: RADIUS.pill,
    borderColor: palette.card,
    backgroundColor: palette.primaryFill,
  },
}));
