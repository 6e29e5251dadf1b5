import type {Game} from '@pinnie/contract/games';
import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {useGetStandingsQuery} from '../../repositories/standings';
import {useIsNarrowWindow} from '../../styles/useIsNarrowWindow';
import {getGameSide, type GameSide} from '../../utils/gameSides';
import {formatOrdinal, formatRecord} from '../../utils/standingsText';
import {joinCaption} from '../../utils/text';
import {Crest} from '../Crest';
import {Column, Row} from '../Flex';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

interface MatchupProps extends PropsWithChildren {
  game: Game;
  onPressTeam?(teamId: string): void;
}

function MatchupTeam({game, side, onPressTeam}: MatchupProps & Pick<GameSide, 'side'>) {
  const {teamId, name} = getGameSide(game, side);
  const {currentData: standings} = useGetStandingsQuery(game.leagueId, {
    skip: game.bracketLabel !== null,
  });
  const standing = standings?.find(row => row.teamId === teamId);
  const content = (
    <>
      <Crest teamId={teamId} name={name} size={52} />
      <Column style={styles.labels}>
        <Text variant="bodyStrong" color="onFill" align="center">
          {name}
        </Text>
        <Text variant="caption" color="onFillMuted" align="center" style={styles.record}>
          {standing &&
            joinCaption(formatRecord(standing), standing.gp > 0 && formatOrdinal(standing.rank))}
        </Text>
      </Column>
    </>
  );
  return teamId && onPressTeam ? (
    <Touchable onPress={() => onPressTeam(teamId)} style={styles.team}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.team}>{content}</View>
  );
}

/**
 * Both teams with their records, on either side of `children` or, in a narrow window, below them.
 * For a dark or blue background.
 */
export function Matchup({children, ...teamProps}: MatchupProps) {
  const isNarrow = useIsNarrowWindow();
  return (
    <Column gap={12}>
      {isNarrow && <Column align="center">{children}</Column>}
      <Row gap={8} align="flex-start">
        <MatchupTeam side="home" {...teamProps} />
        {!isNarrow && (
          <Column align="center" justify="center" style={styles.center}>
            {children}
          </Column>
        )}
        <MatchupTeam side="away" {...teamProps} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  team: {flex: 1, alignItems: 'center', gap: 8},
  labels: {alignSelf: 'stretch'},
  record: {minHeight: 18},
  center: {minHeight: 92},
});
