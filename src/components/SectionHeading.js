import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';
import {AppText} from './AppText';
import {Divider} from './Divider';

export function SectionHeading({title}) {
  return (
    <View style={styles.container}>
      <AppText variant="label" role="heading" style={styles.title}>
        {title}
      </AppText>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.sm, paddingTop: spacing.xs},
  title: {marginHorizontal: spacing.xs},
});
