import checkCircleOutline from '@iconify-icons/mdi/check-circle-outline';
import flagOutline from '@iconify-icons/mdi/flag-outline';
import pencilOutline from '@iconify-icons/mdi/pencil-outline';
import {describeConflicts} from '@pinnie/contract/leagueEntries';
import type {League} from '@pinnie/contract/leagues';
import type {RegisteredEntry} from '@pinnie/contract/teams';
import {useNavigation} from '@react-navigation/native';
import {compact} from 'es-toolkit/array/compact';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/Card';
import {Crest} from '../../components/Crest';
import {Column, Row} from '../../components/Flex';
import {useSave} from '../../components/forms/useSave';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {MenuButton} from '../../components/overlays/MenuButton';
import {showSuccessToast} from '../../components/overlays/toasts';
import {describeEntrySize, getEntryBadge} from '../../components/teams/entryText';
import {RosterSummary} from '../../components/teams/RosterSummary';
import {useWithdrawTeam} from '../../components/teams/useWithdrawTeam';
import {useUpdateRegistrationMutation} from '../../repositories/registrations';
import {joinCaption} from '../../utils/text';
import {formatShortDay} from '../../utils/time';
import {DivisionPicker} from './DivisionPicker';

function describeRegistration(entry: RegisteredEntry): string {
  const isPending = entry.registrationStatus === 'pending';
  return joinCaption(
    describeEntrySize(entry),
    isPending ? `Sent ${formatShortDay(entry.registeredAt)}` : getEntryBadge(entry).label,
  );
}

export function RegistrationCard({entry, league}: {entry: RegisteredEntry; league: League}) {
  const navigation = useNavigation();
  const {registrationId, registrationStatus: status, teamId, teamName, leagueId} = entry;
  const confirmWithdrawal = useWithdrawTeam();
  const [updateRegistration] = useUpdateRegistrationMutation();
  const [approveTeam, isApproving] = useSave(async () => {
    await updateRegistration({registrationId, status: 'approved'}).unwrap();
    showSuccessToast(`Approved ${teamName}.`);
  });
  const withdrawTeam = () => confirmWithdrawal(registrationId, entry);
  const hasMembers = entry.roster.length > 0;
  const isEditable = league.status !== 'completed' && status !== 'withdrawn';

  const menuActions = compact([
    isEditable &&
      status === 'rejected' && {
        label: 'Approve after all',
        icon: checkCircleOutline,
        onPress: approveTeam,
      },
    hasMembers && {
      label: 'Rename team',
      icon: pencilOutline,
      onPress: () => navigation.navigate('EditTeam', {teamId}),
    },
    isEditable &&
      status !== 'rejected' && {
        label: 'Withdraw team',
        icon: flagOutline,
        isDestructive: true,
        onPress: withdrawTeam,
      },
  ]);

  return (
    <ListCard>
      <ListRow
        title={teamName}
        caption={describeRegistration(entry)}
        leading={<Crest teamId={teamId} name={teamName} />}
        trailing={null}
        actions={
          <MenuButton
            label={`Actions for ${teamName}`}
            title={teamName}
            actions={menuActions.map(action => ({...action, writes: true}))}
          />
        }
        onPress={() => navigation.navigate('Team', {teamId, leagueId})}
      />
      <Column gap={12} style={styles.block}>
        {hasMembers ? (
          <RosterSummary members={entry.roster} />
        ) : (
          <Notice
            tone={isEditable ? 'warning' : 'neutral'}
            message="Everyone has left this team."
            action={
              isEditable && (
                <Button
                  writes
                  label="Withdraw"
                  aria-label={`Withdraw ${teamName}`}
                  variant="danger"
                  size="small"
                  onPress={withdrawTeam}
                />
              )
            }
          />
        )}
        {entry.conflicts.length > 0 && (
          <Notice tone="warning" message={describeConflicts(entry.conflicts)} />
        )}
        {entry.rejectionReason !== null && (
          <Notice tone="neutral" message={entry.rejectionReason} />
        )}
      </Column>
      {isEditable && league.divisions.length > 0 && (
        <DivisionPicker entry={entry} divisions={league.divisions} />
      )}
      {status === 'pending' && (
        <Row gap={8} style={styles.block}>
          <Button
            grow
            writes
            label="Reject"
            aria-label={`Reject ${teamName}`}
            variant="secondary"
            size="small"
            onPress={() => navigation.navigate('RejectRegistration', {leagueId, registrationId})}
          />
          <Button
            grow
            writes
            label="Approve"
            aria-label={`Approve ${teamName}`}
            size="small"
            isBusy={isApproving}
            onPress={approveTeam}
          />
        </Row>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({block: {paddingVertical: 12}});
