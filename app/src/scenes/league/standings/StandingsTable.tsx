import type {Standing} from '@pinnie/contract/standings';
import {sumBy} from 'es-toolkit/math/sumBy';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Card} from '../../../components/Card';
import {Row} from '../../../components/Flex';
import {Text} from '../../../components/Text';
import {listColumns} from './columns';
import {FORM_COLUMN_WIDTH, StandingRow} from './StandingRow';

const FULL_TEAM_COLUMN_WIDTH = 200;

interface StandingsTableProps {
  leagueId: string;
  /** One division's rows. */
  standings: Standing[];
  isFull: boolean;
}

export function StandingsTable({leagueId, standings, isFull}: StandingsTableProps) {
  const {width, fontScale} = useWindowDimensions();
  const columns = listColumns(isFull, width, fontScale);
  const hasGames = standings.some(standing => standing.gp > 0);
  const fullWidth =
    FULL_TEAM_COLUMN_WIDTH * fontScale + sumBy(columns, column => column.width) + FORM_COLUMN_WIDTH;
  return (
    <Card style={styles.card}>
      <ScrollView
        horizontal
        scrollEnabled={isFull}
        bounces={false}
        contentContainerStyle={[styles.scroller, isFull && {minWidth: fullWidth}]}>
        <View style={styles.table}>
          <Row aria-hidden style={styles.header}>
            <Text variant="small" color="muted" grow>
              Team
            </Text>
            {columns.map(column => (
              <Text
                key={column.key}
                variant="small"
                color="muted"
                align="center"
                style={{width: column.width}}>
                {column.heading}
              </Text>
            ))}
            {isFull && (
              <Text variant="small" color="muted" align="center" style={styles.formHeading}>
                Last five
              </Text>
            )}
          </Row>
          {standings.map(standing => (
            <StandingRow
              key={standing.teamId}
              leagueId={leagueId}
              standing={standing}
              columns={columns}
              showsForm={isFull}
              showsTiebreak={hasGames}
            />
          ))}
        </View>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0, overflow: 'hidden'},
  scroller: {width: '100%'},
  table: {flex: 1},
  header: {paddingLeft: 12, paddingRight: 6, paddingVertical: 8},
  formHeading: {width: FORM_COLUMN_WIDTH},
});
