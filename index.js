// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {createPhoneServices} from './src/platform/phone/createPhoneServices';
import {createAppStore} from './src/store/createAppStore';

const services = createPhoneServices();
const store = createAppStore(services);

const PhoneApp = () => <App services={services} store={store} />;

AppRegistry.registerComponent(appName, () => PhoneApp);
