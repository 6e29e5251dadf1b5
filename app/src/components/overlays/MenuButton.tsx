import dotsVertical from '@iconify-icons/mdi/dots-vertical';
import {IconButton} from '../IconButton';
import {useShowMenu, type Menu} from './menu';

/** Opens `actions` in an action sheet. Renders nothing when there are none. */
export function MenuButton({label = 'More actions', ...menu}: Menu & {label?: string}) {
  const showMenu = useShowMenu();
  return (
    menu.actions.length > 0 && (
      <IconButton icon={dotsVertical} label={label} onPress={() => showMenu(menu)} />
    )
  );
}
