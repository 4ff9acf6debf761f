import {AppState, TextInput, View, type AppStateStatus} from 'react-native';
import {FakePushGateway} from '../../dev/FakePushGateway';
import {toPickedFile} from '../../dev/pickedFile';
import PlainPhoneInput from '../../dev/PlainPhoneInput';
import type {DownloadedFile} from '../../src/domain/files';
import type {DeviceLocale} from '../../src/domain/locale';
import type {
  DateTimeWheelProps,
  PlatformServices,
} from '../../src/platform/types';
import type {FakeServer} from '../fakeServer/FakeServer';
import {UK_LOCALE} from './factories';
import {FakeNotifier} from './FakeNotifier';
import {FakeStorage} from './FakeStorage';

const FakeDateTimeWheel = ({label, value, onChange}: DateTimeWheelProps) => (
  <TextInput
    aria-label={`${label} picker`}
    value={value}
    onChangeText={onChange}
  />
);

/** The phone under test. It keeps its storage from one launch of the app to the next. */
export class FakeDevice {
  storage = new FakeStorage();
  notifier = new FakeNotifier();
  pushGateway = new FakePushGateway();
  locale: DeviceLocale = UK_LOCALE;
  sharedTexts: string[] = [];
  sharedFiles: DownloadedFile[] = [];
  /** What the user chooses in the file picker. Null cancels it. */
  fileToPick: File | null = null;
  private isConnected = true;
  private networkListeners = new Set<(isConnected: boolean) => void>();
  private appStateListeners = new Set<(status: AppStateStatus) => void>();

  constructor(private server: FakeServer) {
    jest
      .mocked(AppState.addEventListener)
      .mockImplementation((_type, listener) => {
        this.appStateListeners.add(listener);
        return {remove: () => this.appStateListeners.delete(listener)};
      });
  }

  setNetworkConnected(isConnected: boolean) {
    this.isConnected = isConnected;
    this.server.isReachable = isConnected;
    this.networkListeners.forEach(listener => listener(isConnected));
  }

  setAppState(status: AppStateStatus) {
    this.appStateListeners.forEach(listener => listener(status));
  }

  createServices(): PlatformServices {
    return {
      apiUrl: 'http://localhost',
      httpAdapter: this.server.adapter,
      storage: this.storage,
      locale: this.locale,
      notifier: this.notifier,
      pushGateway: this.pushGateway,
      subscribeToNetwork: listener => {
        this.networkListeners.add(listener);
        // NetInfo also reports the current state to a new listener.
        listener(this.isConnected);
        return () => this.networkListeners.delete(listener);
      },
      shareText: async text => {
        this.sharedTexts.push(text);
      },
      shareFile: async file => {
        this.sharedFiles.push(file);
      },
      pickFile: async () => this.fileToPick && toPickedFile(this.fileToPick),
      DateTimeWheel: FakeDateTimeWheel,
      PhoneInput: PlainPhoneInput,
      Gradient: ({style}) => <View style={style} />,
    };
  }
}
