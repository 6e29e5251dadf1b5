import type {ReactNode} from 'react';
import {View} from 'react-native';
import {RADIUS} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import {Column} from '../Flex';
import {Icon, type IconSource} from '../Icon';
import {Text} from '../Text';

interface EmptyStateProps {
  icon: IconSource;
  title: string;
  message?: string;
  /** A button for the next step. */
  action?: ReactNode;
}

export function EmptyState({icon, title, message, action}: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Column gap={16} align="center" justify="center" style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon source={icon} size={36} color="primary" />
      </View>
      <Column gap={4} style={styles.text}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action}
    </Column>
  );
}

const useStyles = createThemedStyles(palette => ({
  container: {flexGrow: 1, paddingHorizontal: 16, paddingVertical: 32},
  iconCircle: {padding: 20, borderRadius: RADIUS.pill, backgroundColor: palette.primaryTint},
  text: {width: '100%', maxWidth: 340},
}));
