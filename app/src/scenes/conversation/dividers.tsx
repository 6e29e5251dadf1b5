import moment from 'moment';
import {View} from 'react-native';
import {Row} from '../../components/Flex';
import {Text} from '../../components/Text';
import {createThemedStyles} from '../../styles/theme';
import {formatLongDay, formatRelativeDay} from '../../utils/time';
import {useNow} from '../../utils/useNow';

export function DayDivider({time}: {time: string}) {
  const yesterday = moment(useNow()).subtract(1, 'day');
  return (
    <Text role="heading" aria-level={2} variant="captionStrong" color="muted" align="center">
      {yesterday.isAfter(time, 'day') ? formatLongDay(time) : formatRelativeDay(time)}
    </Text>
  );
}

export function UnreadDivider() {
  const styles = useStyles();
  return (
    <Row gap={12}>
      <View style={styles.line} />
      <Text role="heading" aria-level={2} variant="captionStrong" color="primary">
        New
      </Text>
      <View style={styles.line} />
    </Row>
  );
}

const useStyles = createThemedStyles(palette => ({
  line: {flex: 1, height: 1, backgroundColor: palette.primary},
}));
