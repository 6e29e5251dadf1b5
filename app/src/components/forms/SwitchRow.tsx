import {Platform, Switch} from 'react-native';
import {useIsOffline} from '../../redux/hooks';
import {usePalette} from '../../styles/theme';
import type {IconSource} from '../Icon';
import {ListRow} from '../ListRow';

export interface SwitchRowProps {
  label: string;
  hint?: string;
  icon?: IconSource;
  value: boolean;
  /** Marks a switch that saves at once. It is disabled while the app is offline. */
  writes?: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({label, hint, icon, value, writes, onChange}: SwitchRowProps) {
  const palette = usePalette();
  const isOffline = useIsOffline();
  return (
    <ListRow
      title={label}
      caption={hint}
      icon={icon}
      actions={
        <Switch
          // The native switch does not translate `aria-label`.
          accessibilityLabel={label}
          value={value}
          disabled={writes && isOffline}
          onValueChange={onChange}
          trackColor={{false: palette.outline, true: palette.primaryFill}}
          thumbColor={palette.onFill}
          {...Platform.select({web: {activeThumbColor: palette.onFill, style: {height: 24}}})}
        />
      }
    />
  );
}
