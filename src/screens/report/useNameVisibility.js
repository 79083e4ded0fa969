import {useDispatch, useSelector} from 'react-redux';
import {selectPreferences, setNameHidden} from '../../store/preferencesSlice';
import {selectUserId} from '../../store/sessionSlice';

/** Returns `[isNameHidden, setIsNameHidden]`, persisted for the user's next report or cleanup. */
export function useNameVisibility() {
  const dispatch = useDispatch();
  const userId = useSelector(selectUserId);
  const {hiddenNameUserIds} = useSelector(selectPreferences);
  return [
    hiddenNameUserIds.includes(userId),
    isHidden => dispatch(setNameHidden({userId, isHidden})),
  ];
}
