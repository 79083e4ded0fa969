/** Cuts text to maxLength UTF-16 units, the last of them an ellipsis, never inside a surrogate pair. */
export function shortenText(text, maxLength = 80) {
  return text.length <= maxLength
    ? text
    : `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}
