import {useImperativeHandle, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  I18nManager,
  Pressable,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';
import {
  colors,
  getFontStyle,
  MAX_FONT_SCALE,
  radii,
  spacing,
  textVariants,
} from '../theme';
import {AppText} from './AppText';
import {FieldMessage} from './FieldMessage';
import {IconButton} from './IconButton';

/** A labelled input. A multiline one with maxLength shows a counter. Other props go to TextInput. */
export function TextField({
  ref,
  label,
  error,
  hint,
  isPassword,
  onBlur,
  ...inputProps
}) {
  const {t, i18n} = useTranslation();
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const {multiline, maxLength, value} = inputProps;

  useImperativeHandle(ref, () => inputRef.current);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current.focus()}
        style={[
          fieldStyles.frame,
          isFocused && styles.focused,
          error && fieldStyles.invalid,
        ]}>
        <View style={fieldStyles.content}>
          <AppText aria-hidden variant="caption" color={colors.textMuted}>
            {label}
          </AppText>
          <TextInput
            ref={inputRef}
            aria-label={label}
            secureTextEntry={isPassword && !isRevealed}
            {...(isPassword && {autoCapitalize: 'none', autoCorrect: false})}
            keyboardAppearance="dark"
            placeholderTextColor={colors.textMuted}
            cursorColor={colors.primary}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            {...inputProps}
            onFocus={() => setIsFocused(true)}
            onBlur={handleBlur}
            style={[
              styles.input,
              getFontStyle('regular', i18n.language),
              multiline && styles.multiline,
              I18nManager.isRTL && styles.rightToLeft,
            ]}
          />
        </View>
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={
              isRevealed ? t('common.hidePassword') : t('common.showPassword')
            }
            color={colors.textMuted}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </Pressable>
      <View style={styles.footer}>
        <FieldMessage error={error} hint={hint} />
        {multiline && maxLength > 0 && (
          <AppText
            variant="caption"
            color={colors.textMuted}
            style={styles.counter}>
            {t('common.fraction', {value: value.length, total: maxLength})}
          </AppText>
        )}
      </View>
    </View>
  );
}

export const fieldStyles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 58,
    paddingEnd: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  invalid: {borderColor: colors.error},
  content: {
    flex: 1,
    paddingStart: 14,
    paddingEnd: 10,
    paddingVertical: spacing.sm,
  },
});

const styles = StyleSheet.create({
  focused: {borderColor: colors.primary},
  input: {
    minHeight: textVariants.input.lineHeight,
    padding: 0,
    fontSize: textVariants.input.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {minHeight: 60, maxHeight: 160, textAlignVertical: 'top'},
  // Unlike Text, TextInput does not mirror textAlign.
  rightToLeft: {textAlign: 'right'},
  footer: {flexDirection: 'row'},
  counter: {marginTop: spacing.xs, marginStart: 'auto'},
});
