/** Wraps `text` in Unicode isolates, so that its direction and that of the surrounding text stay independent. */
export function isolateDirection(text) {
  return `\u2068${text}\u2069`;
}
