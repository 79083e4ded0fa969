import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {GradientFill} from '../../components/GradientFill';
import {Icon} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {Touchable} from '../../components/Touchable';
import {useFormatters} from '../../hooks/useFormatters';
import {colors, radii, spacing} from '../../theme';
import {joinDetails} from '../../utils/joinDetails';

/** The number of items that wait in a queue. It takes `color` only while there are any. */
export function QueueTile({icon, color, title, count, onPress}) {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const isEmpty = count === 0;
  const caption = isEmpty ? t('admin.home.allDone') : t('admin.home.waiting');
  const accentColor = isEmpty ? colors.textMuted : color;

  return (
    <Touchable
      label={joinDetails(title, formatNumber(count), caption)}
      onPress={() => onPress()}
      style={styles.tile}>
      {!isEmpty && <GradientFill color={color} opacity={0.2} />}
      <View style={styles.header}>
        <AppText variant="display" color={accentColor}>
          {formatNumber(count)}
        </AppText>
        <IconTile icon={icon} color={accentColor} />
      </View>
      <AppText variant="title">{title}</AppText>
      <View style={styles.footer}>
        <AppText variant="caption" color={colors.textMuted}>
          {caption}
        </AppText>
        <Icon name="chevron-right" size={20} color={colors.textMuted} />
      </View>
    </Touchable>
  );
}

const row = {
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'space-between',
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '47.5%',
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  header: {...row, marginBottom: spacing.md},
  footer: row,
});
