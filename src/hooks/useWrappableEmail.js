import {useIsLargeText} from './useIsLargeText';

const ZERO_WIDTH_SPACE = '\u200B';

/**
 * At large text sizes, lets `email` wrap before "@" and "." instead of inside a word.
 * Not for selectable text, because a copy would include the zero-width spaces.
 */
export function useWrappableEmail(email) {
  const isLargeText = useIsLargeText();
  return isLargeText && email
    ? email.replace(/[@.]/g, `${ZERO_WIDTH_SPACE}$&`)
    : email;
}
