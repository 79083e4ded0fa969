import {DarkTheme} from '@react-navigation/native';
import {DefaultTheme} from 'react-native-paper';
import {colors} from './colors';

/** The values that Paper's Modal, Snackbar and Switch read. AppText draws all of their text. */
export const paperTheme = {
  // Paper's Babel plugin has no mapping for MD3DarkTheme, so importing it bundles every component.
  ...DefaultTheme,
  dark: true,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    inverseSurface: colors.overlay,
    backdrop: colors.backdrop,
    elevation: {
      ...DefaultTheme.colors.elevation,
      level1: colors.surface,
      level2: colors.surface,
    },
  },
};

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.divider,
    notification: colors.primary,
  },
};

export const mapStyle = [
  {elementType: 'geometry', stylers: [{color: colors.mapLand}]},
  {elementType: 'labels.icon', stylers: [{visibility: 'off'}]},
  {elementType: 'labels.text.fill', stylers: [{color: colors.textMuted}]},
  {elementType: 'labels.text.stroke', stylers: [{color: colors.mapLand}]},
  {
    featureType: 'administrative',
    elementType: 'geometry.stroke',
    stylers: [{color: colors.outline}],
  },
  {featureType: 'poi.business', stylers: [{visibility: 'off'}]},
  {
    featureType: 'poi.park',
    elementType: 'geometry',
    stylers: [{color: colors.mapPark}],
  },
  {
    featureType: 'road',
    elementType: 'geometry',
    stylers: [{color: colors.mapRoad}],
  },
  {
    featureType: 'road.highway',
    elementType: 'geometry',
    stylers: [{color: colors.mapMainRoad}],
  },
  {
    featureType: 'water',
    elementType: 'geometry',
    stylers: [{color: colors.mapWater}],
  },
];
