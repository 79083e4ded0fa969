import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {FieldMessage} from '../../../components/FieldMessage';
import {FocusableField} from '../../../components/FocusableField';
import {colors, spacing} from '../../../theme';

/** Puts a label above a control that has none of its own, and its error or hint below. */
export function LabelledField({ref, label, error, hint, children}) {
  return (
    <FocusableField ref={ref}>
      <AppText
        variant="label"
        role="heading"
        color={colors.textMuted}
        style={styles.label}>
        {label}
      </AppText>
      {children}
      <FieldMessage error={error} hint={hint} />
    </FocusableField>
  );
}

const styles = StyleSheet.create({
  label: {margin: spacing.xs, marginBottom: spacing.sm},
});
