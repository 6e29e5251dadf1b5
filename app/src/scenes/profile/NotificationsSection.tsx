import bellOutline from '@iconify-icons/mdi/bell-outline';
import type {NotifyPrefs} from '@pinnie/contract/accounts';
import {ListCard} from '../../components/Card';
import {SwitchRow} from '../../components/forms/SwitchRow';
import {useSave} from '../../components/forms/useSave';
import {PushPermissionPrompt} from '../../components/notifications/PushPermissionPrompt';
import {Section} from '../../components/Section';
import {usePushPermission} from '../../managers/usePushPermission';
import {useUpdateCurrentUserMutation} from '../../repositories/currentUser';
import {PushDeniedBanner} from './PushDeniedBanner';

const PREFERENCES: {name: keyof NotifyPrefs; label: string; hint?: string}[] = [
  {name: 'posted', label: 'New games'},
  {name: 'moved', label: 'Moved or cancelled games'},
  {name: 'scored', label: 'Final scores'},
  {name: 'announcements', label: 'Announcements'},
  {
    name: 'email',
    label: 'Email what I miss',
    hint: 'While Pinnie is closed, it can only reach you by email.',
  },
];

export function NotificationsSection({notifyPrefs}: {notifyPrefs: NotifyPrefs}) {
  const {permission} = usePushPermission();
  const [updateCurrentUser] = useUpdateCurrentUserMutation();
  const [savePreference] = useSave((name: keyof NotifyPrefs, isEnabled: boolean) =>
    updateCurrentUser({notifyPrefs: {[name]: isEnabled}}).unwrap(),
  );
  return (
    <Section title="Notifications" icon={bellOutline}>
      {permission === 'denied' ? <PushDeniedBanner /> : <PushPermissionPrompt />}
      <ListCard>
        {PREFERENCES.map(({name, label, hint}) => (
          <SwitchRow
            key={name}
            writes
            label={label}
            hint={hint}
            value={notifyPrefs[name]}
            onChange={isEnabled => savePreference(name, isEnabled)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
