import type {TeamMember} from '@pinnie/contract/teams';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Avatar} from '../Avatar';
import {Column, Row} from '../Flex';
import {Text} from '../Text';

const MIN_COLUMN_WIDTH = 144;

/** A read-only roster in two columns, or in one when two would be too narrow. */
export function RosterSummary({members}: {members: TeamMember[]}) {
  const minWidth = MIN_COLUMN_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row wrap role="list" style={styles.grid}>
      {members.map(({userId, displayName, photoUrl, role}) => (
        <Row key={userId} accessible role="listitem" gap={8} style={[styles.cell, {minWidth}]}>
          <Avatar userId={userId} name={displayName} photoUrl={photoUrl} size={28} />
          <Column grow>
            <Text variant="caption">{displayName}</Text>
            {role === 'captain' && (
              <Text variant="smallStrong" color="primary">
                Captain
              </Text>
            )}
          </Column>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: {rowGap: 8},
  cell: {flexBasis: '50%', flexGrow: 1, paddingRight: 8},
});
