import {getThumbnailUrl} from '@tidypin/domain';
import {StyleSheet} from 'react-native';
import {colors, radii} from '../theme';
import {Photo} from './Photo';

export function SponsorLogo({uri, size = 40}) {
  return (
    <Photo
      uri={getThumbnailUrl(uri)}
      resizeMode="contain"
      color={colors.outline}
      iconSize={size / 2}
      style={[styles.logo, {width: size, height: size}]}
    />
  );
}

const styles = StyleSheet.create({
  logo: {borderRadius: radii.control, backgroundColor: colors.heading},
});
