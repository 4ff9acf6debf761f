import NetInfo from '@react-native-community/netinfo';
import type {PlatformServices} from '../types';

export const subscribeToNetwork: PlatformServices['subscribeToNetwork'] =
  listener => {
    // By default NetInfo polls a third-party host. The app talks to its own server only.
    NetInfo.configure({reachabilityShouldRun: () => false});
    // `isConnected` is null while the state is unknown.
    return NetInfo.addEventListener(state =>
      listener(state.isConnected !== false),
    );
  };
