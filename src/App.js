import {useState} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';
import {AppearanceProvider} from './components/AppearanceProvider';
import {ConfirmProvider} from './components/ConfirmProvider';
import {SnackbarProvider} from './components/SnackbarProvider';
import {ServicesContext} from './hooks/useServices';
import {RootNavigator} from './navigation/RootNavigator';
import {createStore} from './store/createStore';
import {colors} from './theme';

export function App({services}) {
  const [{store, persistor}] = useState(() => createStore(services));

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <ServicesContext value={services}>
        <Provider store={store}>
          <PersistGate persistor={persistor}>
            <SafeAreaProvider>
              <AppearanceProvider>
                {/* In this order, a snackbar cannot cover a dialog's buttons. */}
                <ConfirmProvider>
                  <SnackbarProvider>
                    <RootNavigator />
                  </SnackbarProvider>
                </ConfirmProvider>
              </AppearanceProvider>
            </SafeAreaProvider>
          </PersistGate>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.background},
});
