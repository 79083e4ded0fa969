import Svg, {Path} from 'react-native-svg';
import {MARK_PATH} from '../../assets/mark';
import {colors} from '../../theme';

export function Logo() {
  return (
    <Svg width={96} height={96} viewBox="0 0 100 100">
      <Path d={MARK_PATH} fill={colors.primary} fillRule="evenodd" />
    </Svg>
  );
}
