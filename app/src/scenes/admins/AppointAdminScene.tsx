import type {Schoolmate} from '@pinnie/contract/accounts';
import {useNavigation} from '@react-navigation/native';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {useConfirmedSave} from '../../components/forms/useConfirmedSave';
import {showSuccessToast} from '../../components/overlays/toasts';
import {SchoolmateSearch} from '../../components/SchoolmateSearch';
import {ScrollBody} from '../../components/screen/Body';
import {Screen} from '../../components/screen/Screen';
import {Text} from '../../components/Text';
import {useAppointAdminMutation} from '../../repositories/admins';

function AppointButton({person: {id, displayName}}: {person: Schoolmate}) {
  const navigation = useNavigation();
  const [appointAdmin] = useAppointAdminMutation();
  const [confirmAppointment, isAppointing] = useConfirmedSave(
    {
      title: `Make ${displayName} an admin?`,
      message:
        "Admins run every league at your school, see players' emails, and can remove other admins.",
      confirmLabel: 'Make admin',
    },
    async () => {
      await appointAdmin(id).unwrap();
      showSuccessToast(`${displayName} is now an admin.`);
      navigation.goBack();
    },
  );

  return (
    <Button
      writes
      label="Appoint"
      aria-label={`Appoint ${displayName}`}
      variant="secondary"
      size="small"
      isBusy={isAppointing}
      onPress={confirmAppointment}
    />
  );
}

export default function AppointAdminScene() {
  return (
    <Screen kind="form" title="Appoint an admin">
      <ScrollBody isRefreshable={false}>
        <Text color="muted">
          You can appoint anyone at your school who has signed in to Pinnie.
        </Text>
        <SchoolmateSearch
          autoFocus
          renderAction={person =>
            person.isAdmin ? <Badge label="Admin" /> : <AppointButton person={person} />
          }
        />
      </ScrollBody>
    </Screen>
  );
}
