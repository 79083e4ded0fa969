import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {GradientFill} from '../../../components/GradientFill';
import {Pin} from '../../../components/Pin';
import {colors, radii, spacing} from '../../../theme';

/** The pin and the chip that the form's values would give. */
export function CategoryPreview({control}) {
  const {t, i18n} = useTranslation();
  const {labels, color, icon} = useWatch({control});

  return (
    <View aria-hidden style={styles.frame}>
      <GradientFill color={color} opacity={0.14} isRadial />
      <Pin icon={icon} color={color} size={52} />
      <Chip
        icon={icon}
        color={color}
        label={labels[i18n.language].trim() || t('admin.categories.new')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.mapLand,
  },
});
