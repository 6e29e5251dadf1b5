import type {View} from 'react-native';
import {createRequiredContext} from '../../utils/createRequiredContext';
import type {IconSource} from '../Icon';

export interface MenuAction {
  label: string;
  icon: IconSource;
  isDestructive?: boolean;
  /** Disables the action while the app is offline. */
  writes?: boolean;
  onPress(): void;
}

export interface Menu {
  title: string;
  actions: MenuAction[];
  /** The view that an iPad's popover points at. Without it, the popover is centered. */
  anchor?: View | null;
}

/** `useShowMenu` returns a function that opens a menu as an action sheet. */
export const [ShowMenuContext, useShowMenu] =
  createRequiredContext<(menu: Menu) => void>('ShowMenuContext');
