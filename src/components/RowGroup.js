import {Children, Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../theme';
import {AppText} from './AppText';
import {Divider} from './Divider';

/** A card of rows with dividers between them, under an optional title. */
export function RowGroup({title, children, ...viewProps}) {
  return (
    <View style={styles.container} {...viewProps}>
      {Boolean(title) && (
        <AppText
          variant="label"
          role="heading"
          color={colors.textMuted}
          style={styles.title}>
          {title}
        </AppText>
      )}
      <View style={styles.card}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider style={styles.divider} />}
            {child}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.sm},
  title: {marginTop: spacing.xs, marginHorizontal: spacing.xs},
  card: {borderRadius: radii.card, backgroundColor: colors.surface},
  divider: {marginHorizontal: spacing.lg},
});
