import accountPlusOutline from '@iconify-icons/mdi/account-plus-outline';
import type {Schoolmate} from '@pinnie/contract/accounts';
import {useNavigation} from '@react-navigation/native';
import {Avatar} from '../../components/Avatar';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/Card';
import {useConfirmedSave} from '../../components/forms/useConfirmedSave';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {showSuccessToast} from '../../components/overlays/toasts';
import {ScrollBody} from '../../components/screen/Body';
import {Footer} from '../../components/screen/Footer';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {useListAdminsQuery, useRemoveAdminMutation} from '../../repositories/admins';
import {useCurrentUser} from '../../repositories/currentUser';
import {formatEmail} from '../../utils/formatEmail';

function AdminRow({admin}: {admin: Required<Schoolmate>}) {
  const isSelf = useCurrentUser().id === admin.id;
  const name = admin.displayName || formatEmail(admin.email);
  const [removeAdmin] = useRemoveAdminMutation();
  const [confirmRemoval, isRemoving] = useConfirmedSave(
    {
      title: `Remove ${name} as an admin?`,
      message: 'They lose the admin console right away, and keep their account and teams.',
      confirmLabel: 'Remove admin',
      isDestructive: true,
    },
    async () => {
      await removeAdmin(admin.id).unwrap();
      showSuccessToast(`${name} is no longer an admin.`);
    },
  );

  return (
    <ListRow
      title={admin.displayName || "Hasn't signed in yet"}
      caption={formatEmail(admin.email)}
      leading={<Avatar userId={admin.id} name={name} photoUrl={admin.photoUrl} />}
      actions={
        isSelf ? (
          <Badge label="You" />
        ) : (
          <Button
            writes
            label="Remove"
            aria-label={`Remove ${name}`}
            variant="link"
            size="small"
            isBusy={isRemoving}
            onPress={confirmRemoval}
          />
        )
      }
    />
  );
}

export default function AdminsScene() {
  const navigation = useNavigation();
  const {schoolName} = useCurrentUser();
  return (
    <Screen title="Admins" subtitle={schoolName}>
      <QueryView query={useListAdminsQuery()}>
        {admins => (
          <>
            <ScrollBody>
              <ListCard>
                {admins.map(admin => (
                  <AdminRow key={admin.id} admin={admin} />
                ))}
              </ListCard>
              {admins.length === 1 && (
                <Notice message="You're the only admin. Appoint another so the season keeps running when you're away." />
              )}
            </ScrollBody>
            <Footer>
              <Button
                writes
                label="Appoint an admin"
                icon={accountPlusOutline}
                onPress={() => navigation.navigate('AppointAdmin')}
              />
            </Footer>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
