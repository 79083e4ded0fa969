import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {spacing} from '../../theme';

/** `items` lists `{icon, text}`. */
export function IconListCard({title, color, items}) {
  return (
    <Card title={title}>
      {items.map(({icon, text}) => (
        <View key={icon} style={styles.item}>
          <Icon name={icon} size={20} color={color} />
          <AppText style={styles.text}>{text}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  item: {flexDirection: 'row', gap: spacing.md},
  text: {flex: 1},
});
