import chevronRight from '@iconify-icons/mdi/chevron-right';
import type {LeagueEntry, Team} from '@pinnie/contract/teams';
import {useNavigation} from '@react-navigation/native';
import {skipToken} from '@reduxjs/toolkit/query';
import {StyleSheet} from 'react-native';
import {Crest} from '../../components/Crest';
import {Column, Row} from '../../components/Flex';
import {Icon} from '../../components/Icon';
import {getEntryBadge} from '../../components/teams/entryText';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useGetStandingsQuery} from '../../repositories/standings';
import {formatOrdinal} from '../../utils/standingsText';
import {joinCaption} from '../../utils/text';

/** "1st of 8", or null in a tournament and before the team's first result. */
function useRankText({teamId, leagueId, leagueType, hasGames}: LeagueEntry): string | null {
  const {currentData: standings = []} = useGetStandingsQuery(
    leagueType === 'league' && hasGames ? leagueId : skipToken,
  );
  const standing = standings.find(row => row.teamId === teamId);
  if (!standing || standing.gp === 0) {
    return null;
  }
  const teamCount = standings.filter(row => row.divisionId === standing.divisionId).length;
  return `${formatOrdinal(standing.rank)} of ${teamCount}`;
}

function LeagueLink({entry}: {entry: LeagueEntry}) {
  const navigation = useNavigation();
  const rankText = useRankText(entry);
  const statusText =
    entry.registrationStatus === 'approved' ? rankText : getEntryBadge(entry).label;
  return (
    <Touchable
      style={styles.link}
      onPress={() => navigation.navigate('League', {leagueId: entry.leagueId})}>
      <Text variant="caption" color="muted" style={styles.linkText}>
        {joinCaption(entry.leagueName, entry.divisionName, statusText)}
      </Text>
      <Icon source={chevronRight} size={18} color="muted" />
    </Touchable>
  );
}

export function TeamHeader({team, entry}: {team: Team; entry: LeagueEntry | undefined}) {
  return (
    <Row gap={12}>
      <Crest teamId={team.id} name={team.name} size={64} />
      <Column grow gap={2}>
        <Text role="heading" aria-level={2} variant="title">
          {team.name}
        </Text>
        {entry ? (
          <LeagueLink entry={entry} />
        ) : (
          <Text variant="caption" color="muted">
            Not in a league yet
          </Text>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The padding makes a 44-point target, and the margin keeps it from affecting the layout.
  link: {flexDirection: 'row', alignItems: 'center', paddingVertical: 13, marginVertical: -13},
  linkText: {flexShrink: 1},
});
