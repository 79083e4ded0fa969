import {navigationRef} from '../src/navigation/navigationRef';

function getMenuRouteNames() {
  const routes = navigationRef.isReady()
    ? navigationRef.getRootState()?.routes
    : [];
  return routes?.find(route => route.name === 'Main')?.state?.routeNames;
}

/** True once the signed-in navigator, with its side menu, is mounted. */
export function isMenuMounted() {
  return Boolean(getMenuRouteNames());
}

/** Opens a route of the side menu or of the root stack, for tests and screenshots. */
export function openRoute(routeName, params) {
  if (getMenuRouteNames()?.includes(routeName)) {
    navigationRef.navigate('Main', {screen: routeName, params}, {pop: true});
  } else {
    navigationRef.navigate(routeName, params);
  }
}
