import {selectProfile} from './sessionSlice';

export function selectIsSuspended(state) {
  return selectProfile(state)?.isSuspended ?? false;
}
