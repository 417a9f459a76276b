import type {
  NavigationAction,
  ParamListBase,
  Router,
  StackNavigationState,
} from '@react-navigation/native';

const CLOSING_ACTION_TYPES = ['GO_BACK', 'POP', 'POP_TO', 'REPLACE'];

/**
 * A stack's `UNSTABLE_router`. By default goBack, pop and replace act on the top screen, whichever screen calls
 * them. A write can finish after its screen was closed or covered, so here they act on the calling screen only.
 */
export function scopeActionsToSource<Action extends NavigationAction>(
  router: Router<StackNavigationState<ParamListBase>, Action>,
): Partial<typeof router> {
  return {
    getStateForAction(state, action, options) {
      if (!action.source || !CLOSING_ACTION_TYPES.includes(action.type)) {
        return router.getStateForAction(state, action, options);
      }
      const isSourceOpen = state.routes.some(
        (route) => route.key === action.source,
      );
      // The router reads `source` only when `target` is its own key.
      const scopedAction = { ...action, target: state.key };
      return isSourceOpen
        ? router.getStateForAction(state, scopedAction, options)
        : state;
    },
  };
}
