import {I18nManager} from 'react-native';
import {isolateDirection} from './isolateDirection';

const SEPARATOR = ' · ';
const RIGHT_TO_LEFT_MARK = '\u200F';

/** Joins the non-empty parts of a caption, as in "140 m away · 2 hours ago". */
export function joinDetails(...parts) {
  const details = parts.filter(Boolean);
  // Without isolates, a Latin name in an Arabic caption takes the next part's digits to its side.
  if (I18nManager.isRTL && details.length > 1) {
    return RIGHT_TO_LEFT_MARK + details.map(isolateDirection).join(SEPARATOR);
  }
  return details.join(SEPARATOR);
}
