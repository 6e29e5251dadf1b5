import type {SeasonLine} from '@pinnie/contract/stats';
import {formatCount} from '@pinnie/contract/wording';
import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {ListCard} from '../../components/Card';
import {Column, Row} from '../../components/Flex';
import {ListRow} from '../../components/ListRow';
import {SportTile} from '../../components/SportTile';
import {formatFigure} from '../../components/stats/statText';
import {Text} from '../../components/Text';
import {capitalizeFirst, joinCaption} from '../../utils/text';

function StatTile({stat}: {stat: SeasonLine['stats'][number]}) {
  const name = capitalizeFirst(stat.key);
  const average = `${formatFigure(stat, 'perGame')} a game`;
  return (
    <Column
      accessible
      role="group"
      aria-label={`${name} ${stat.total}, ${average}`}
      align="center"
      style={styles.tile}>
      <Text variant="numeralLarge">{stat.total}</Text>
      <Text variant="captionStrong" align="center">
        {name}
      </Text>
      <Text variant="small" color="muted">
        {average}
      </Text>
    </Column>
  );
}

export function SeasonLineCard({line}: {line: SeasonLine}) {
  const navigation = useNavigation();
  const hasPlayed = line.gamesPlayed > 0;
  return (
    <ListCard>
      <ListRow
        leading={<SportTile icon={line.sportIcon} size={40} />}
        title={line.leagueName}
        caption={joinCaption(
          line.season,
          line.teamName,
          hasPlayed && formatCount(line.gamesPlayed, 'game'),
        )}
        onPress={() => navigation.navigate('League', {leagueId: line.leagueId, tab: 'stats'})}
      />
      {hasPlayed && line.stats.length > 0 && (
        <Row wrap gap={8} align="flex-start" style={styles.figures}>
          {line.stats.map(stat => (
            <StatTile key={stat.key} stat={stat} />
          ))}
        </Row>
      )}
      {!hasPlayed && (
        <Text variant="caption" color="muted" style={styles.figures}>
          No stats have been entered for this player.
        </Text>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  figures: {paddingTop: 8, paddingBottom: 12},
  tile: {flexGrow: 1, minWidth: 76},
});
