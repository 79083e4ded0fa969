import {getDistanceMeters} from '@tidypin/domain';
import {useState} from 'react';

/** Returns a `{lat, lon}` or null that keeps its identity until `position` is over thresholdMeters away. */
export function useStablePosition(position, thresholdMeters) {
  const [anchor, setAnchor] = useState(null);

  if (!position) {
    return null;
  }
  if (anchor && getDistanceMeters(anchor, position) <= thresholdMeters) {
    return anchor;
  }
  const newAnchor = {lat: position.lat, lon: position.lon};
  setAnchor(newAnchor);
  return newAnchor;
}
