import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {Crest} from '../Crest';
import {Row} from '../Flex';
import {Text} from '../Text';

interface TeamLineProps extends PropsWithChildren {
  /** Null for a bracket side that is not known yet. */
  teamId: string | null;
  name: string;
  isMuted?: boolean;
  grow?: boolean;
}

/** One side of a game on a card: the crest, the name, and then `children`. */
export function TeamLine({teamId, name, isMuted, grow, children}: TeamLineProps) {
  const isEmphasized = teamId !== null && !isMuted;
  return (
    <Row gap={8} grow={grow} style={styles.line}>
      <Crest teamId={teamId} name={name} size={24} />
      <Text
        variant={isEmphasized ? 'bodyStrong' : 'body'}
        color={isEmphasized ? 'text' : 'muted'}
        grow>
        {name}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({line: {minHeight: 26}});
