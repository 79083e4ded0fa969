import {useWindowDimensions} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {MARK_PATH} from '../../assets/mark';
import {colors} from '../../theme';

const SHORT_SCREEN_HEIGHT = 640;

export function Logo() {
  // On a short screen, the full size would push "Create an account" out of view.
  const size = useWindowDimensions().height < SHORT_SCREEN_HEIGHT ? 52 : 96;

  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Path d={MARK_PATH} fill={colors.primary} fillRule="evenodd" />
    </Svg>
  );
}
