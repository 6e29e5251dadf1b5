import alertCircleOutline from '@iconify-icons/mdi/alert-circle-outline';
import informationOutline from '@iconify-icons/mdi/information-outline';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {RADIUS} from '../styles/layout';
import {TONES, type Tone} from '../styles/palette';
import {usePalette} from '../styles/theme';
import {Row} from './Flex';
import {Icon, type IconSource} from './Icon';
import {Text} from './Text';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconSource;
  action?: ReactNode;
}

export function Notice({message, tone = 'primary', icon, action}: NoticeProps) {
  const palette = usePalette();
  const {color, tint} = TONES[tone];
  const isProblem = tone === 'danger' || tone === 'warning';
  return (
    <Row
      gap={8}
      role={isProblem ? 'alert' : undefined}
      style={[styles.notice, {backgroundColor: palette[tint]}]}>
      <Icon source={icon ?? (isProblem ? alertCircleOutline : informationOutline)} color={color} />
      <Text variant="caption" grow>
        {message}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({notice: {padding: 12, borderRadius: RADIUS.card}});
