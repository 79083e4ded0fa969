import {useDrawerStatus} from '@react-navigation/drawer';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Divider} from '../components/Divider';
import {spacing} from '../theme';
import {MENU_ITEMS} from './menuItems';
import {SideMenuHeader} from './SideMenuHeader';
import {SideMenuItem} from './SideMenuItem';

export function SideMenu({state, navigation}) {
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === 'open';

  const renderSection = section =>
    state.routeNames
      .filter(name => MENU_ITEMS[name].section === section)
      .map(name => (
        <SideMenuItem
          key={name}
          item={MENU_ITEMS[name]}
          isActive={name === state.routes[state.index].name}
          onPress={() => {
            navigation.navigate(name);
            navigation.closeDrawer();
          }}
        />
      ));

  return (
    <ScrollView
      aria-hidden={!isOpen}
      contentContainerStyle={[
        styles.content,
        {
          paddingTop: insets.top + spacing.lg,
          paddingBottom: insets.bottom + spacing.sm,
        },
      ]}>
      <SideMenuHeader />
      {renderSection('citizen')}
      <Divider style={styles.divider} />
      {renderSection('staff')}
      <View style={styles.spacer} />
      <Divider style={styles.divider} />
      {renderSection('account')}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: spacing.md, gap: 2},
  divider: {marginHorizontal: spacing.md, marginVertical: spacing.sm},
  spacer: {flex: 1},
});
