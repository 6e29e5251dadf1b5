import dotsVertical from '@iconify-icons/mdi/dots-vertical';
import {useRef} from 'react';
import type {View} from 'react-native';
import {IconButton} from '../IconButton';
import {useShowMenu, type Menu} from './menu';

/** Opens `actions` in an action sheet. Renders nothing when there are none. */
export function MenuButton({label = 'More actions', ...menu}: Menu & {label?: string}) {
  const showMenu = useShowMenu();
  const buttonRef = useRef<View>(null);
  return (
    menu.actions.length > 0 && (
      <IconButton
        ref={buttonRef}
        icon={dotsVertical}
        label={label}
        onPress={() => showMenu({...menu, anchor: buttonRef.current})}
      />
    )
  );
}
