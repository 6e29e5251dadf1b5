import chevronRight from '@iconify-icons/mdi/chevron-right';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS} from '../styles/layout';
import type {ColorName} from '../styles/palette';
import {Column, Row} from './Flex';
import {Icon, type IconSource} from './Icon';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  titleColor?: ColorName;
  caption?: string | null;
  icon?: IconSource;
  iconColor?: ColorName;
  /** A crest or an avatar, in place of `icon`. */
  leading?: ReactNode;
  /** Non-interactive content at the end of the row. A pressable row defaults to a chevron. */
  trailing?: ReactNode;
  /** Controls, placed outside the pressable area because buttons must not nest. */
  actions?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  caption,
  icon,
  iconColor = 'primary',
  leading,
  trailing,
  actions,
  ...touchableProps
}: ListRowProps) {
  const content = (
    <>
      {icon ? <Icon source={icon} size={24} color={iconColor} /> : leading}
      <Column grow gap={2}>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {caption ? (
          <Text variant="caption" color="muted">
            {caption}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </>
  );
  return (
    <Row gap={8}>
      {touchableProps.onPress ? (
        <Touchable style={styles.content} {...touchableProps}>
          {content}
          {trailing === undefined && <Icon source={chevronRight} color="muted" />}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    // The hover tint extends beyond the content on both sides.
    marginHorizontal: -8,
    padding: 8,
    borderRadius: RADIUS.input,
  },
});
