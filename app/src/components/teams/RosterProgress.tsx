import {Column, Row} from '../Flex';
import {ProgressBar} from '../ProgressBar';
import {Text} from '../Text';
import {describeRosterSize} from './entryText';

export function RosterProgress({memberCount, rosterMin}: {memberCount: number; rosterMin: number}) {
  return (
    <Column gap={6}>
      <Row gap={8}>
        <Text variant="caption" color="muted" grow>
          Roster
        </Text>
        <Text variant="captionStrong">{describeRosterSize(memberCount, rosterMin)}</Text>
      </Row>
      <ProgressBar fraction={memberCount / rosterMin} />
    </Column>
  );
}
