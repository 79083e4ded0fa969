/** Every function spreads these options; maxInstances bounds the cost of a traffic spike. */
export const DEFAULT_OPTIONS = {maxInstances: 10};
