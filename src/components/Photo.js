import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {applyOpacity, colors} from '../theme';
import {Icon} from './Icon';

/** Shows `uri`. While it loads, if it fails, or without one, a tinted icon stands in its place. */
export function Photo({
  uri,
  label,
  icon = 'image-outline',
  color = colors.textMuted,
  iconSize = 28,
  resizeMode = 'cover',
  style,
}) {
  const [loadedUri, setLoadedUri] = useState(null);
  const isLoaded = Boolean(uri) && loadedUri === uri;

  return (
    <View
      style={[
        styles.frame,
        !isLoaded && {backgroundColor: applyOpacity(color, 0.14)},
        style,
      ]}>
      {!isLoaded && <Icon name={icon} size={iconSize} color={color} />}
      {Boolean(uri) && (
        <Image
          key={uri}
          source={{uri}}
          accessible={Boolean(label)}
          aria-label={label}
          resizeMode={resizeMode}
          onLoad={() => setLoadedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
});
