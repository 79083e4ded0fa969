import {StyleSheet, View} from 'react-native';
import {Switch} from 'react-native-paper';
import {ListRow} from './ListRow';

/** The whole row is the control, so the switch inside it takes neither touches nor focus. */
export function SwitchRow({value, onChange, ...rowProps}) {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      end={
        <View aria-hidden style={styles.indicator}>
          <Switch value={value} disabled={rowProps.isDisabled} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: {pointerEvents: 'none'},
});
