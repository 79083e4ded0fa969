import {Keyboard, StyleSheet, View} from 'react-native';
import {colors, spacing} from '../theme';
import {joinDetails} from '../utils/joinDetails';
import {AppText} from './AppText';
import {FieldMessage} from './FieldMessage';
import {FocusableField} from './FocusableField';
import {Icon} from './Icon';
import {fieldStyles} from './TextField';
import {Touchable} from './Touchable';

/** Looks like a TextField and opens a picker. */
export function SelectField({
  ref,
  label,
  valueText,
  placeholder,
  icon = 'chevron-down',
  error,
  hint,
  isDisabled,
  onPress,
}) {
  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FocusableField ref={ref}>
      <Touchable
        label={joinDetails(label, valueText)}
        isDisabled={isDisabled}
        onPress={handlePress}
        style={[fieldStyles.frame, styles.frame, error && fieldStyles.invalid]}>
        <View style={fieldStyles.content}>
          <AppText variant="caption" color={colors.textMuted}>
            {label}
          </AppText>
          <AppText
            variant="input"
            color={valueText && !isDisabled ? colors.text : colors.textMuted}>
            {valueText || placeholder}
          </AppText>
        </View>
        <Icon
          name={isDisabled ? 'lock-outline' : icon}
          color={colors.textMuted}
        />
      </Touchable>
      <FieldMessage error={error} hint={hint} />
    </FocusableField>
  );
}

const styles = StyleSheet.create({
  frame: {paddingEnd: spacing.lg},
});
