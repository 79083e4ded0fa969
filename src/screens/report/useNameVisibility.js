import {useDispatch, useSelector} from 'react-redux';
import {
  selectPreferences,
  updatePreferences,
} from '../../store/preferencesSlice';

/** Returns `[isNameHidden, setIsNameHidden]`, remembered for the next report or cleanup. */
export function useNameVisibility() {
  const dispatch = useDispatch();
  const isNameHidden = useSelector(
    state => selectPreferences(state).isNameHidden,
  );
  return [
    isNameHidden,
    value => dispatch(updatePreferences({isNameHidden: value})),
  ];
}
