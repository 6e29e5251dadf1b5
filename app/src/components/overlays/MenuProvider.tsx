import {ActionSheetProvider, useActionSheet} from '@expo/react-native-action-sheet';
import type {PropsWithChildren} from 'react';
import {findNodeHandle, Keyboard} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsOffline} from '../../redux/hooks';
import {usePalette} from '../../styles/theme';
import {TYPE_SCALE} from '../../styles/typography';
import {Icon} from '../Icon';
import {ShowMenuContext, type Menu, type MenuAction} from './menu';

function ActionSheetMenuProvider({children}: PropsWithChildren) {
  const {showActionSheetWithOptions} = useActionSheet();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();

  function showMenu({title, actions, anchor}: Menu) {
    // Android's sheet would open behind the keyboard.
    Keyboard.dismiss();
    const findIndices = (predicate: (action: MenuAction) => boolean | undefined) =>
      actions.flatMap((action, index) => (predicate(action) ? [index] : []));
    showActionSheetWithOptions(
      {
        title,
        anchor: findNodeHandle(anchor ?? null) ?? undefined,
        options: [...actions.map(action => action.label), 'Close'],
        cancelButtonIndex: actions.length,
        destructiveButtonIndex: findIndices(action => action.isDestructive),
        disabledButtonIndices: findIndices(action => action.writes && isOffline),
        // iOS draws its own sheet; the remaining options style Android's.
        icons: actions.map(({label, icon, isDestructive}) => (
          <Icon key={label} source={icon} color={isDestructive ? 'danger' : 'primary'} />
        )),
        destructiveColor: palette.danger,
        containerStyle: {
          backgroundColor: palette.card,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
        textStyle: {...TYPE_SCALE.bodyStrong, color: palette.text},
        titleTextStyle: {...TYPE_SCALE.caption, color: palette.muted},
      },
      index => actions[index ?? actions.length]?.onPress(),
    );
  }

  return <ShowMenuContext value={showMenu}>{children}</ShowMenuContext>;
}

export function MenuProvider({children}: PropsWithChildren) {
  return (
    <ActionSheetProvider>
      <ActionSheetMenuProvider>{children}</ActionSheetMenuProvider>
    </ActionSheetProvider>
  );
}
