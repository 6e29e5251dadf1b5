import {View} from 'react-native';
import {RADIUS, READABLE_WIDTH, SCREEN_PADDING} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import {Card} from '../Card';
import {Column, Row} from '../Flex';

const CARD_OPACITIES = [1, 0.8, 0.55, 0.3];

export function Skeleton() {
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label="Loading" gap={12} style={styles.container}>
      {CARD_OPACITIES.map(opacity => (
        <Card key={opacity} style={{opacity}}>
          <Row gap={12}>
            <View style={styles.tile} />
            <Column grow gap={8}>
              <View style={[styles.line, styles.longLine]} />
              <View style={styles.line} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(palette => ({
  container: {...READABLE_WIDTH, flex: 1, padding: SCREEN_PADDING, overflow: 'hidden'},
  tile: {width: 48, height: 48, borderRadius: RADIUS.card, backgroundColor: palette.line},
  line: {width: '40%', height: 12, borderRadius: RADIUS.pill, backgroundColor: palette.line},
  longLine: {width: '70%'},
}));
