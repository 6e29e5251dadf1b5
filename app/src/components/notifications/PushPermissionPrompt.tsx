import bellRingOutline from '@iconify-icons/mdi/bell-ring-outline';
import {usePushPermission} from '../../managers/usePushPermission';
import {Button} from '../Button';
import {useSave} from '../forms/useSave';
import {Notice} from '../Notice';

/** Explains why notifications help, before the system asks. Renders nothing once it is answered. */
export function PushPermissionPrompt() {
  const {permission, requestPermission} = usePushPermission();
  const [enableNotifications, isEnabling] = useSave(requestPermission);
  return (
    permission === 'undetermined' && (
      <Notice
        icon={bellRingOutline}
        message="Know right away when your games are moved or scored."
        action={
          <Button
            writes
            label="Turn on"
            size="small"
            isBusy={isEnabling}
            onPress={enableNotifications}
          />
        }
      />
    )
  );
}
