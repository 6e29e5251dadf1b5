import type {Game} from '@pinnie/contract/games';
import type {MenuAction} from '../../components/overlays/menu';

export function useSchedulingActions(_game: Game): MenuAction[] {
  return [];
}
