import {NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {ScreenErrorBoundary} from '../components/ScreenErrorBoundary';
import {SheetHost} from '../components/SheetHost';
import {useDeviceSync} from '../hooks/useDeviceSync';
import {useDirectionPrompt} from '../hooks/useDirectionPrompt';
import {useServices} from '../hooks/useServices';
import {useSessionSync} from '../hooks/useSessionSync';
import {selectAreCategoriesLoaded} from '../store/categoriesSlice';
import {selectProfile, selectUserId} from '../store/sessionSlice';
import {navigationTheme} from '../theme';
import {BackgroundTasks} from './BackgroundTasks';
import {linking} from './linking';
import {navigationRef} from './navigationRef';
import {STACK_ROUTES} from './stackRoutes';

const SCREEN_OPTIONS = {
  headerShown: false,
  cardStyle: {flex: 1},
  // On Android, a map that is detached before it is ready never draws its markers.
  detachPreviousScreen: false,
};

function selectSessionStage(state) {
  if (!selectUserId(state)) {
    return 'signedOut';
  }
  // With both on the phone, a report can be written even if the connection drops at once.
  return selectProfile(state) && selectAreCategoriesLoaded(state)
    ? 'signedIn'
    : 'awaitingProfile';
}

/** A removed screen stays mounted during its exit transition, when its session no longer exists. */
function StageGuard({children}) {
  const stage = useSelector(selectSessionStage);
  const [initialStage] = useState(stage);
  return stage === initialStage ? children : null;
}

const renderLayout = ({children}) => (
  <StageGuard>
    <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
  </StageGuard>
);

const Stack = createStackNavigator();

export function RootNavigator() {
  const {splashScreen} = useServices();
  const stage = useSelector(selectSessionStage);

  useDeviceSync();
  useSessionSync();
  useDirectionPrompt();

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={linking}
      onReady={() => splashScreen.hide()}>
      {/* Sheets render in this host, where the navigation, confirm and snackbar contexts exist. */}
      <SheetHost>
        <Stack.Navigator
          // A link that arrives before sign-in opens after it.
          UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
          screenOptions={SCREEN_OPTIONS}
          screenLayout={renderLayout}>
          {STACK_ROUTES[stage].map(route => (
            <Stack.Screen key={route.name} navigationKey={stage} {...route} />
          ))}
        </Stack.Navigator>
        {stage === 'signedIn' && <BackgroundTasks />}
      </SheetHost>
    </NavigationContainer>
  );
}
