import {StyleSheet} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {colors, spacing} from '../theme';
import {AppText} from './AppText';

/** The line under a field: its error if it has one, otherwise its hint. */
export function FieldMessage({error, hint}) {
  useAnnouncement(error);

  if (!error && !hint) {
    return null;
  }
  return (
    <AppText
      variant="caption"
      color={error ? colors.error : colors.textMuted}
      style={styles.message}>
      {error || hint}
    </AppText>
  );
}

const styles = StyleSheet.create({
  message: {flexShrink: 1, marginTop: spacing.xs, marginHorizontal: spacing.xs},
});
