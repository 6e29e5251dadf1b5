import {StyleSheet} from 'react-native';
import {Text} from './Text';

/** Labels a run of cards in a list, such as one day's games. */
export function GroupHeading({title}: {title: string}) {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="captionStrong"
      color="muted"
      style={styles.heading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({heading: {marginBottom: 8}});
