import type {KeyboardEvent} from 'react';
import type {Role} from 'react-native';

const SPACE_ACTIVATED_ROLES: Role[] = ['checkbox', 'radio', 'tab'];

/** React Native for Web activates only buttons with Space. */
export function getSpaceKeyProps(role: Role | undefined, onPress: (() => void) | undefined) {
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key === ' ' && role && SPACE_ACTIVATED_ROLES.includes(role)) {
        event.preventDefault();
        if (!event.repeat) {
          onPress?.();
        }
      }
    },
  };
}
