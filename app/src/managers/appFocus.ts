import {AppState} from 'react-native';

export function isAppFocused(): boolean {
  return AppState.currentState === 'active';
}
