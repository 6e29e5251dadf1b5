import tshirtCrewOutline from '@iconify-icons/mdi/tshirt-crew-outline';
import {isActiveEntry} from '@pinnie/contract/leagueEntries';
import type {LeagueEntryDetails, Team, TeamMember} from '@pinnie/contract/teams';
import {formatCount} from '@pinnie/contract/wording';
import {useNavigation} from '@react-navigation/native';
import {xorBy} from 'es-toolkit/array/xorBy';
import {useState, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Badge} from '../../components/Badge';
import {ListCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useTeamRole} from '../../components/teams/useTeamRole';
import {Text} from '../../components/Text';
import {MIN_TARGET_SIZE} from '../../styles/layout';
import {MemberMenu} from './MemberMenu';

const MIN_WIDTH_FOR_BADGE = 380;

const ROSTER_CHOICES = [
  {value: true, label: 'End of season'},
  {value: false, label: 'Today'},
];

function MemberRow({member, menu}: {member: TeamMember; menu: ReactNode}) {
  const navigation = useNavigation();
  const {width, fontScale} = useWindowDimensions();
  const {userId, displayName, photoUrl, role, jersey} = member;
  const isCaptain = role === 'captain';
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_BADGE;
  return (
    <ListRow
      title={displayName}
      caption={isCaptain && isNarrow ? 'Captain' : null}
      leading={<Avatar userId={userId} name={displayName} photoUrl={photoUrl} />}
      trailing={
        <>
          {isCaptain && !isNarrow && <Badge label="Captain" />}
          {jersey !== null && (
            <Text variant="numeral" color="muted">
              #{jersey}
            </Text>
          )}
        </>
      }
      actions={menu && <View style={styles.menu}>{menu}</View>}
      onPress={() => navigation.navigate('Player', {userId})}
    />
  );
}

/** For a completed league whose roster has changed since, offers both rosters. */
export function RosterSection({team, entry}: {team: Team; entry: LeagueEntryDetails | undefined}) {
  const {isMember, canManage} = useTeamRole(team);
  const [prefersFinalRoster, setPrefersFinalRoster] = useState(true);
  const finalRoster = entry?.leagueStatus === 'completed' ? entry.roster : team.members;
  const hasChanged = xorBy(finalRoster, team.members, member => member.userId).length > 0;
  const showsFinalRoster = hasChanged && prefersFinalRoster;
  const members = showsFinalRoster ? finalRoster : team.members;
  const showsMenus = !showsFinalRoster && (isMember || canManage);
  const showsLimit = !showsFinalRoster && team.entries.some(isActiveEntry);

  return (
    <Section
      title="Roster"
      icon={tshirtCrewOutline}
      action={
        <Text variant="captionStrong" color="muted">
          {showsLimit
            ? `${members.length} of ${team.rosterMax}`
            : formatCount(members.length, 'player')}
        </Text>
      }>
      {hasChanged && team.members.length > 0 && (
        <SegmentedControl
          label="Roster"
          choices={ROSTER_CHOICES}
          value={prefersFinalRoster}
          onChange={setPrefersFinalRoster}
        />
      )}
      {members.length > 0 && (
        <ListCard>
          {members.map(member => (
            <MemberRow
              key={member.userId}
              member={member}
              menu={showsMenus && <MemberMenu team={team} member={member} />}
            />
          ))}
        </ListCard>
      )}
    </Section>
  );
}

// A fixed width keeps the jersey numbers aligned in rows whose menu is empty.
const styles = StyleSheet.create({
  menu: {width: MIN_TARGET_SIZE, marginLeft: -8, marginRight: -12},
});
