import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import RootNavigator from './src/navigation/RootNavigator';
import RootToastHost from './src/navigation/RootToastHost';
import {PlatformContext} from './src/platform/PlatformContext';
import type {PlatformServices} from './src/platform/types';
import CrashBoundary from './src/screens/Common/CrashBoundary';
import FormatterProvider from './src/screens/Common/FormatterProvider';
import type {AppStore} from './src/store/createAppStore';

type AppProps = {
  services: PlatformServices;
  store: AppStore;
};

const App = ({services, store}: AppProps) => (
  <GestureHandlerRootView>
    <SafeAreaProvider>
      <PlatformContext value={services}>
        <Provider store={store}>
          <CrashBoundary>
            <FormatterProvider>
              <RootNavigator />
            </FormatterProvider>
          </CrashBoundary>
          <RootToastHost />
        </Provider>
      </PlatformContext>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default App;
