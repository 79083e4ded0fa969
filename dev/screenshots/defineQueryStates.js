/** Returns the loading, slow, error and offline scenarios of a screen that has nothing cached. */
export function defineQueryStates({name, ...scenario}) {
  return [
    {name: `${name}-loading`, device: {serverState: 'stalled'}},
    {name: `${name}-slow`, device: {serverState: 'stalled'}, isSlow: true},
    {name: `${name}-error`, device: {serverState: 'failing'}},
    {name: `${name}-offline`, device: {isOnline: false}},
  ].map(state => ({...scenario, ...state}));
}
