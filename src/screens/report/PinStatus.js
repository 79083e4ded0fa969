import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useFormatters} from '../../hooks/useFormatters';
import {colors, radii, spacing} from '../../theme';

/** The label above the map that says where the pin came from. */
export function PinStatus({pin, isLocating}) {
  const {t} = useTranslation();
  const {formatDistance} = useFormatters();

  function getStatus() {
    if (!pin) {
      return {
        icon: 'map-marker-question-outline',
        color: colors.warning,
        text: isLocating
          ? t('common.location.locating')
          : t('report.location.noPin'),
      };
    }
    if (pin.isSaved) {
      return {
        icon: 'map-marker-check',
        color: colors.primary,
        text: t('report.location.saved'),
      };
    }
    if (pin.accuracyMeters === undefined) {
      return {
        icon: 'gesture-tap',
        color: colors.primary,
        text: t('report.location.placedByYou'),
      };
    }
    return {
      icon: 'crosshairs-gps',
      color: colors.primary,
      text: t('report.location.accuracy', {
        distance: formatDistance(pin.accuracyMeters),
      }),
    };
  }

  const {icon, color, text} = getStatus();
  useAnnouncement(text);

  return (
    <View style={styles.label}>
      <Icon name={icon} size={14} color={color} />
      <AppText variant="caption" weight="semibold" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: spacing.md,
    start: spacing.md,
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.overlay,
    pointerEvents: 'none',
  },
  text: {flexShrink: 1},
});
