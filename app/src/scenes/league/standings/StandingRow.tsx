import arrowDownBold from '@iconify-icons/mdi/arrow-down-bold';
import arrowUpBold from '@iconify-icons/mdi/arrow-up-bold';
import scaleBalance from '@iconify-icons/mdi/scale-balance';
import type {Standing} from '@pinnie/contract/standings';
import {useNavigation} from '@react-navigation/native';
import {Animated, View} from 'react-native';
import {Crest} from '../../../components/Crest';
import {Column} from '../../../components/Flex';
import {ScoreText} from '../../../components/games/ScoreText';
import {Icon} from '../../../components/Icon';
import {FormGuide} from '../../../components/standings/FormGuide';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useCurrentUser} from '../../../repositories/currentUser';
import {MIN_TARGET_SIZE} from '../../../styles/layout';
import {useChangeAnimation} from '../../../styles/motion';
import {createThemedStyles} from '../../../styles/theme';
import {describeTiebreak, formatOrdinal} from '../../../utils/standingsText';
import {formatCell, type StandingsColumn} from './columns';

export const FORM_COLUMN_WIDTH = 132;
const ROW_HEIGHT = 52;

interface StandingRowProps {
  leagueId: string;
  standing: Standing;
  columns: StandingsColumn[];
  showsForm: boolean;
  showsTiebreak: boolean;
}

function describeRow(standing: Standing, columns: StandingsColumn[], isOwnTeam: boolean): string {
  const {rank, teamName, movement, withdrawn} = standing;
  return [
    formatOrdinal(rank),
    teamName,
    isOwnTeam && 'your team',
    withdrawn && 'withdrawn',
    movement !== 0 && `${movement > 0 ? 'up' : 'down'} ${Math.abs(movement)}`,
    ...columns.map(column => `${column.name} ${formatCell(standing, column)}`),
  ]
    .filter(Boolean)
    .join(', ');
}

export function StandingRow({
  leagueId,
  standing,
  columns,
  showsForm,
  showsTiebreak,
}: StandingRowProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const {teamId, teamName, rank, movement} = standing;
  const isOwnTeam = useCurrentUser().teamIds.includes(teamId);
  const tiebreak = showsTiebreak && describeTiebreak(standing);
  const {progress, previousValue: previousRank} = useChangeAnimation(rank);
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [(previousRank - rank) * ROW_HEIGHT, 0],
  });

  return (
    <Animated.View style={[styles.row, isOwnTeam && styles.ownRow, {transform: [{translateY}]}]}>
      {isOwnTeam && <View style={styles.ownMarker} />}
      <Touchable
        aria-label={describeRow(standing, columns, isOwnTeam)}
        onPress={() => navigation.navigate('Team', {teamId, leagueId})}
        style={styles.cells}>
        <Text variant="numeral" align="center" style={styles.rank}>
          {rank}
        </Text>
        <View style={styles.movement}>
          {movement > 0 && <Icon source={arrowUpBold} size={14} color="win" />}
          {movement < 0 && <Icon source={arrowDownBold} size={14} color="danger" />}
        </View>
        <Crest teamId={teamId} name={teamName} size={26} />
        <Column grow style={styles.name}>
          <Text variant="bodyStrong">{teamName}</Text>
          {standing.withdrawn && (
            <Text variant="small" color="muted">
              Withdrawn
            </Text>
          )}
        </Column>
        {columns.map(column => (
          <View key={column.key} style={{width: column.width}}>
            {column.key === 'pts' ? (
              <ScoreText score={standing.pts} align="center" />
            ) : (
              <Text color="muted" align="center">
                {formatCell(standing, column)}
              </Text>
            )}
          </View>
        ))}
        {showsForm && (
          <View style={styles.form}>
            <FormGuide results={standing.form} />
          </View>
        )}
      </Touchable>
      {tiebreak ? (
        <Touchable
          onPress={() => navigation.navigate('Tiebreak', {leagueId, teamId})}
          style={styles.tiebreak}>
          <Icon source={scaleBalance} size={16} color="primary" />
          <Text variant="caption" color="primary" grow>
            {tiebreak}
          </Text>
        </Touchable>
      ) : null}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(palette => ({
  row: {borderTopWidth: 1, borderColor: palette.line, backgroundColor: palette.card},
  ownRow: {backgroundColor: palette.primaryTint},
  ownMarker: {position: 'absolute', top: 0, bottom: 0, width: 4, backgroundColor: palette.primary},
  cells: {flexDirection: 'row', alignItems: 'center', minHeight: ROW_HEIGHT, paddingHorizontal: 6},
  rank: {minWidth: 20},
  movement: {width: 16},
  name: {paddingLeft: 8, paddingRight: 4, paddingVertical: 10},
  form: {width: FORM_COLUMN_WIDTH, paddingLeft: 8},
  // The target overlaps the row's bottom padding, to reach 44 points without making the row tall.
  tiebreak: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    marginTop: -14,
    paddingLeft: 46,
    paddingRight: 8,
    paddingVertical: 8,
  },
}));
