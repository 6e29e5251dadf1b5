import bellOffOutline from '@iconify-icons/mdi/bell-off-outline';
import {Linking} from 'react-native';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';

export function PushDeniedBanner() {
  return (
    <Notice
      tone="warning"
      icon={bellOffOutline}
      message="Notifications are turned off for Pinnie on this device."
      action={<Button label="Open settings" size="small" onPress={() => Linking.openSettings()} />}
    />
  );
}
