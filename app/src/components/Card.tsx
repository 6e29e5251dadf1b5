import {Children, Fragment, isValidElement, type PropsWithChildren} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {RADIUS} from '../styles/layout';
import {createThemedStyles} from '../styles/theme';
import {Touchable, type TouchableProps} from './Touchable';

interface CardProps extends Pick<TouchableProps, 'onPress' | 'writes' | 'aria-label' | 'children'> {
  gap?: number;
  style?: StyleProp<ViewStyle>;
}

/** A padded surface. With `onPress` it is one button, so it must contain no other control. */
export function Card({gap = 12, style, children, ...touchableProps}: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, {gap}, style];
  return touchableProps.onPress ? (
    <Touchable style={cardStyle} {...touchableProps}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card whose children are separated by dividers. */
export function ListCard({children}: PropsWithChildren) {
  const styles = useStyles();
  return (
    <Card gap={0} style={styles.list}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

const useStyles = createThemedStyles(palette => ({
  card: {
    padding: 16,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
    boxShadow: `0 1px 3px ${palette.shadow}`,
  },
  list: {paddingVertical: 4},
  divider: {height: 1, backgroundColor: palette.line},
}));
