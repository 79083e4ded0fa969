import {StyleSheet, View} from 'react-native';

/** Hides what a modal covers from screen readers; Android has no equivalent of accessibilityViewIsModal. */
export function ModalBackground({isCovered, children}) {
  return (
    <View collapsable={false} aria-hidden={isCovered} style={styles.container}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
});
