import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {ChipRow} from '../../../components/Chip';
import {IconTile} from '../../../components/IconTile';
import {spacing} from '../../../theme';

/** The icon and title of a bin or an incident. `children` are its chips. */
export function DetailHeading({icon, color, title, children}) {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} color={color} size={56} />
      <View style={styles.texts}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        <ChipRow>{children}</ChipRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1, gap: spacing.xs},
});
