import type {TeamMember} from '@pinnie/contract/teams';
import {StyleSheet} from 'react-native';
import {Avatar} from '../Avatar';
import {Column, Row} from '../Flex';
import {Text} from '../Text';

/** A read-only roster in two columns. */
export function RosterSummary({members}: {members: TeamMember[]}) {
  return (
    <Row wrap role="list" style={styles.grid}>
      {members.map(({userId, displayName, photoUrl, role}) => (
        <Row key={userId} accessible role="listitem" gap={8} style={styles.cell}>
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

const styles = StyleSheet.create({grid: {rowGap: 8}, cell: {width: '50%', paddingRight: 8}});
