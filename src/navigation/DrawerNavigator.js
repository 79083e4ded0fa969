import {createDrawerNavigator} from '@react-navigation/drawer';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ScreenErrorBoundary} from '../components/ScreenErrorBoundary';
import {selectProfile} from '../store/sessionSlice';
import {colors, radii, sizes} from '../theme';
import {CaptureLayout} from './CaptureLayout';
import {MENU_ROUTES} from './featureRoutes';
import {MENU_ITEMS} from './menuItems';
import {SideMenu} from './SideMenu';

const MAX_DRAWER_WIDTH = 312;

const Drawer = createDrawerNavigator();

const renderSideMenu = props => <SideMenu {...props} />;

function renderLayout({route, children}) {
  const content = <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
  return MENU_ITEMS[route.name].section === 'citizen' ? (
    <CaptureLayout>{content}</CaptureLayout>
  ) : (
    content
  );
}

export function DrawerNavigator() {
  const {t} = useTranslation();
  const {width} = useWindowDimensions();
  const isAdmin = useSelector(state => selectProfile(state)?.role === 'admin');
  const routes = MENU_ROUTES.filter(
    route => isAdmin || !MENU_ITEMS[route.name].isAdminOnly,
  );

  return (
    <Drawer.Navigator
      drawerContent={renderSideMenu}
      screenLayout={renderLayout}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: [
          styles.drawer,
          {width: Math.min(MAX_DRAWER_WIDTH, width - sizes.touchTarget)},
        ],
        overlayColor: colors.backdrop,
        overlayAccessibilityLabel: t('common.menu.close'),
      }}>
      {routes.map(route => (
        <Drawer.Screen key={route.name} {...route} />
      ))}
    </Drawer.Navigator>
  );
}

const styles = StyleSheet.create({
  drawer: {
    backgroundColor: colors.surface,
    borderTopEndRadius: radii.sheet,
    borderBottomEndRadius: radii.sheet,
  },
});
