import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../hooks/useIsLargeText';
import {colors, spacing} from '../theme';
import {joinDetails} from '../utils/joinDetails';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

/** `start` replaces the icon and `end` replaces the chevron. Without onPress, it is plain text. */
export function ListRow({
  title,
  description,
  icon,
  iconColor = colors.primary,
  titleColor,
  start,
  end,
  onPress,
  style,
  ...touchableProps
}) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const rowStyle = [styles.row, isLargeText && styles.wrapping, style];
  const content = (
    <>
      {start ?? (icon && <Icon name={icon} color={iconColor} />)}
      <View style={isLargeText ? styles.wideTexts : styles.texts}>
        <AppText
          variant="label"
          color={touchableProps.isDisabled ? colors.textMuted : titleColor}>
          {title}
        </AppText>
        {Boolean(description) && (
          <AppText variant="caption" color={colors.textMuted}>
            {description}
          </AppText>
        )}
      </View>
      {end ??
        (onPress && (
          <Icon name="chevron-right" size={20} color={colors.textMuted} />
        ))}
    </>
  );

  if (!onPress) {
    return <View style={rowStyle}>{content}</View>;
  }
  return (
    <Touchable
      // A display name is '' until it has loaded.
      label={joinDetails(
        title === '' ? t('common.loading') : title,
        description,
      )}
      onPress={() => onPress()}
      style={rowStyle}
      {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  // An `end` that leaves the texts less than their basis moves to its own line.
  wrapping: {flexWrap: 'wrap', justifyContent: 'flex-end'},
  wideTexts: {flexGrow: 1, flexShrink: 1, flexBasis: '50%'},
  texts: {flex: 1},
});
