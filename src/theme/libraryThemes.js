import {DarkTheme} from '@react-navigation/native';
import {configureFonts, DefaultTheme} from 'react-native-paper';
import {applyOpacity, colors} from './colors';
import {getFontStyle} from './typography';

export function createPaperTheme(language) {
  return {
    // Paper's Babel plugin has no mapping for MD3DarkTheme, so importing it bundles every component.
    ...DefaultTheme,
    dark: true,
    fonts: configureFonts({
      config: {...getFontStyle('medium', language), letterSpacing: 0},
    }),
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: applyOpacity(colors.primary, 0.2),
      onPrimaryContainer: colors.text,
      secondary: colors.secondary,
      secondaryContainer: colors.track,
      onSecondaryContainer: colors.text,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.track,
      onSurfaceVariant: colors.textMuted,
      inverseSurface: colors.overlay,
      inverseOnSurface: colors.text,
      inversePrimary: colors.primary,
      outline: colors.outline,
      outlineVariant: colors.divider,
      error: colors.error,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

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
