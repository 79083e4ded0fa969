import {Linking, Platform} from 'react-native';

/** Opens the phone's maps app. Both URLs are HTTPS, so a phone without one uses its browser. */
export function openInMaps({lat, lon}) {
  const coordinates = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  return Linking.openURL(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?ll=${coordinates}&q=${coordinates}`
      : `https://www.google.com/maps/search/?api=1&query=${coordinates}`,
  );
}
