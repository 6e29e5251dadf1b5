import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Column, Row} from './Flex';
import {Icon, type IconSource} from './Icon';
import {Text} from './Text';

interface SectionProps extends PropsWithChildren {
  title: string;
  icon: IconSource;
  /** A small link button or a count at the end of the heading. */
  action?: ReactNode;
}

export function Section({title, icon, action, children}: SectionProps) {
  return (
    <Column gap={8}>
      <Row gap={8} style={styles.heading}>
        <Icon source={icon} color="primary" />
        <Text role="heading" aria-level={2} variant="heading" grow>
          {title}
        </Text>
        <Row style={styles.action}>{action}</Row>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: {minHeight: 32, marginTop: 4},
  // A 44-point target must not make this heading taller than the others.
  action: {marginVertical: -6},
});
