import chevronRight from '@iconify-icons/mdi/chevron-right';
import type {LeagueEntry, OwnTeam} from '@pinnie/contract/teams';
import {formatCount} from '@pinnie/contract/wording';
import {useNavigation} from '@react-navigation/native';
import {Badge} from '../../components/Badge';
import {Card, Divider} from '../../components/Card';
import {Crest} from '../../components/Crest';
import {Column, Row} from '../../components/Flex';
import {Icon} from '../../components/Icon';
import {getEntryBadge} from '../../components/teams/entryText';
import {Text} from '../../components/Text';
import {joinCaption} from '../../utils/text';

const MAX_ENTRY_COUNT = 3;

function EntryBadge({entry}: {entry: LeagueEntry}) {
  if (entry.leagueStatus === 'completed') {
    return <Badge label="Finished" tone="neutral" />;
  }
  const isInSeason = entry.leagueStatus === 'active' && entry.registrationStatus === 'approved';
  return isInSeason ? <Badge label="In season" /> : <Badge {...getEntryBadge(entry)} />;
}

export function OwnTeamCard({team}: {team: OwnTeam}) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Team', {teamId: team.id})}>
      <Row gap={12}>
        <Crest teamId={team.id} name={team.name} size={44} />
        <Column grow>
          <Text variant="subheading">{team.name}</Text>
          <Text variant="caption" color="muted">
            {joinCaption(
              formatCount(team.memberCount, 'player'),
              team.role === 'captain' && "You're captain",
            )}
          </Text>
        </Column>
        <Icon source={chevronRight} color="muted" />
      </Row>
      <Divider />
      {team.entries.slice(0, MAX_ENTRY_COUNT).map(entry => (
        <Row key={entry.leagueId} gap={8}>
          <Text variant="caption" grow>
            {entry.leagueName}
          </Text>
          <EntryBadge entry={entry} />
        </Row>
      ))}
      {team.entries.length === 0 && (
        <Text variant="caption" color="muted">
          Not in a league yet
        </Text>
      )}
    </Card>
  );
}
