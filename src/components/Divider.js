import {StyleSheet, View} from 'react-native';
import {colors} from '../theme';

export function Divider({style}) {
  return <View style={[styles.divider, style]} />;
}

const styles = StyleSheet.create({
  divider: {height: 1, backgroundColor: colors.divider},
});
