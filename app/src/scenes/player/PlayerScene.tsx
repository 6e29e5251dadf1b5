import accountGroupOutline from '@iconify-icons/mdi/account-group-outline';
import chartBoxOutline from '@iconify-icons/mdi/chart-box-outline';
import type {Player} from '@pinnie/contract/stats';
import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {Avatar} from '../../components/Avatar';
import {Badge} from '../../components/Badge';
import {ListCard} from '../../components/Card';
import {Crest} from '../../components/Crest';
import {Column, Row} from '../../components/Flex';
import {ListRow} from '../../components/ListRow';
import {ScrollBody} from '../../components/screen/Body';
import {EmptyState} from '../../components/screen/EmptyState';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {useGetPlayerQuery} from '../../repositories/stats';
import {capitalizeFirst, joinCaption} from '../../utils/text';
import {SeasonLineCard} from './SeasonLineCard';

function PlayerHeader({player}: {player: Player}) {
  return (
    <Row gap={16}>
      <Avatar userId={player.id} name={player.displayName} photoUrl={player.photoUrl} size={64} />
      <Column grow gap={2}>
        <Text variant="title">{player.displayName}</Text>
        {player.email ? (
          <Text selectable variant="caption" color="muted">
            {player.email}
          </Text>
        ) : null}
        {player.isAdmin && (
          <Row>
            <Badge label="League admin" />
          </Row>
        )}
      </Column>
    </Row>
  );
}

function TeamsSection({teams}: Pick<Player, 'teams'>) {
  const navigation = useNavigation();
  return (
    <Section title="Teams" icon={accountGroupOutline}>
      <ListCard>
        {teams.map(({teamId, teamName, role, jersey}) => (
          <ListRow
            key={teamId}
            leading={<Crest teamId={teamId} name={teamName} />}
            title={teamName}
            caption={joinCaption(capitalizeFirst(role), jersey !== null && `#${jersey}`)}
            onPress={() => navigation.navigate('Team', {teamId})}
          />
        ))}
      </ListCard>
    </Section>
  );
}

export default function PlayerScene({route: {params}}: StaticScreenProps<{userId: string}>) {
  // No cache tag reports that the player has joined another team, hence the refetch.
  const query = useGetPlayerQuery(params.userId, {refetchOnMountOrArgChange: true});
  return (
    <Screen title="Player">
      <QueryView query={query}>
        {player => (
          <ScrollBody>
            <PlayerHeader player={player} />
            {player.teams.length > 0 && <TeamsSection teams={player.teams} />}
            {player.seasonLines.length > 0 ? (
              <Section title="Season stats" icon={chartBoxOutline}>
                {player.seasonLines.map(line => (
                  <SeasonLineCard key={`${line.leagueId}/${line.teamId}`} line={line} />
                ))}
              </Section>
            ) : (
              <EmptyState
                icon={chartBoxOutline}
                title="No seasons yet"
                message="Stats appear here once this player is on a team in a league."
              />
            )}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
