import circleMedium from '@iconify-icons/mdi/circle-medium';
import formatListNumbered from '@iconify-icons/mdi/format-list-numbered';
import type {League} from '@pinnie/contract/leagues';
import {groupBy} from 'es-toolkit/array/groupBy';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Row} from '../../../components/Flex';
import {GroupHeading} from '../../../components/GroupHeading';
import {Icon} from '../../../components/Icon';
import {ScrollBody} from '../../../components/screen/Body';
import {EmptyState} from '../../../components/screen/EmptyState';
import {QueryView} from '../../../components/screen/QueryView';
import {TiebreakRules} from '../../../components/standings/TiebreakRules';
import {Text} from '../../../components/Text';
import {useIsOffline} from '../../../redux/hooks';
import {useGetStandingsQuery} from '../../../repositories/standings';
import {MIN_TARGET_SIZE, useIsWideWindow} from '../../../styles/layout';
import {formatTimeAgo} from '../../../utils/time';
import {useNow} from '../../../utils/useNow';
import {StandingsTable} from './StandingsTable';

function UpdatedLabel({updatedAt}: {updatedAt: number | undefined}) {
  const isOffline = useIsOffline();
  const now = useNow();
  return (
    <Row grow>
      <Icon source={circleMedium} size={20} color={isOffline ? 'muted' : 'win'} />
      <Text variant="caption" color="muted" grow>
        Updated {formatTimeAgo(updatedAt, now)}
      </Text>
    </Row>
  );
}

export function StandingsTab({league}: {league: League}) {
  const query = useGetStandingsQuery(league.id);
  const isWideWindow = useIsWideWindow();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <QueryView query={query}>
      {standings =>
        standings.length === 0 ? (
          <ScrollBody>
            <EmptyState
              icon={formatListNumbered}
              title="No standings yet"
              message="Teams appear here once they are approved."
            />
          </ScrollBody>
        ) : (
          <ScrollBody>
            <Row style={styles.toolbar}>
              <UpdatedLabel updatedAt={query.fulfilledTimeStamp} />
              {!isWideWindow && (
                <Button
                  label={isExpanded ? 'Short table' : 'Full table'}
                  variant="link"
                  size="small"
                  onPress={() => setIsExpanded(!isExpanded)}
                />
              )}
            </Row>
            {Object.entries(groupBy(standings, standing => standing.divisionId ?? '')).map(
              ([divisionId, rows]) => (
                <View key={divisionId}>
                  {league.divisions.length > 0 && (
                    <GroupHeading title={rows[0]?.divisionName ?? 'No division'} />
                  )}
                  <StandingsTable
                    leagueId={league.id}
                    standings={rows}
                    isFull={isExpanded || isWideWindow}
                  />
                </View>
              ),
            )}
            <TiebreakRules />
          </ScrollBody>
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  toolbar: {minHeight: MIN_TARGET_SIZE, marginTop: -16, marginBottom: -12},
});
