/** Opens a route with only the menu's screen under it, so that going back skips the finished steps. */
export function openAboveMenu(navigation, name, params) {
  const [menuRoute] = navigation.getState().routes;
  navigation.reset({index: 1, routes: [menuRoute, {name, params}]});
}
