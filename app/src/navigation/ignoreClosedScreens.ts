import type {NavigationAction, NavigationState, Router} from '@react-navigation/native';

const CLOSING_ACTION_TYPES = ['GO_BACK', 'POP', 'POP_TO', 'REPLACE'];

/**
 * Overrides the stack's router so that a screen closes only once. Otherwise a double tap on Back,
 * or a save that finishes after its form was closed, would also close the screen below.
 */
export function ignoreClosedScreens<State extends NavigationState, Action extends NavigationAction>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const isSourceClosed = action.source && !state.routes.some(({key}) => key === action.source);
      if (isSourceClosed && CLOSING_ACTION_TYPES.includes(action.type)) {
        // At the root the action stays unhandled, so that Android's back button exits the app.
        return state.index > 0 ? state : null;
      }
      return router.getStateForAction(state, action, options);
    },
  };
}
