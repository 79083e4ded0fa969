const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** True for the navigation action of a back button or the back gesture. */
export function isBackAction(action) {
  return BACK_ACTION_TYPES.includes(action.type);
}
