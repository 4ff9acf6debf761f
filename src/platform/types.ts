import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import type {AxiosAdapter} from 'axios';
import type {ComponentType} from 'react';
import type {
  StyleProp,
  TextInputProps,
  TextStyle,
  ViewStyle,
} from 'react-native';
import type {DownloadedFile, FilePart} from '../domain/files';
import type {DeviceLocale} from '../domain/locale';
import type {PhoneEntry} from '../domain/phoneNumbers';
import type {LocalNotifier} from './LocalNotifier';
import type {PushGateway} from './PushGateway';

export type Unsubscribe = () => void;

export type KeyValueStorage = Pick<
  AsyncStorage,
  'getMany' | 'setMany' | 'removeMany' | 'getAllKeys'
>;

export type DateTimeWheelProps = {
  mode: 'date' | 'time';
  label: string;
  /** A `LocalDate` or a `LocalTime`, according to `mode`. */
  value: string;
  onChange: (value: string) => void;
  /** Defaults to 15. */
  minuteStep?: 1 | 15;
};

export type PhoneInputProps = {
  entry: PhoneEntry;
  onChange: (entry: PhoneEntry) => void;
  textStyle: StyleProp<TextStyle>;
  inputProps: TextInputProps;
};

export type GradientProps = {
  colors: string[];
  locations?: number[];
  /** Degrees clockwise from the upward direction: 90 runs from left to right. */
  angle: number;
  style?: StyleProp<ViewStyle>;
};

export type PickedFile = {
  name: string;
  /** Null when the file's provider does not report it. */
  sizeBytes: number | null;
  /** Fetches the content, which may be in cloud storage. Call it once. */
  createPart: () => Promise<FilePart>;
};

/** Everything that differs between a phone, the preview and a test. An entry point hands it in. */
export type PlatformServices = {
  apiUrl: string;
  /** Replaces the network transport of the API client. */
  httpAdapter?: AxiosAdapter;
  storage: KeyValueStorage;
  locale: DeviceLocale;
  notifier: LocalNotifier;
  pushGateway: PushGateway;
  subscribeToNetwork: (listener: (isConnected: boolean) => void) => Unsubscribe;
  /** Opens the share sheet. */
  shareText: (text: string) => Promise<void>;
  /** Opens the share sheet. Dismissing the sheet is not an error. */
  shareFile: (file: DownloadedFile) => Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  DateTimeWheel: ComponentType<DateTimeWheelProps>;
  PhoneInput: ComponentType<PhoneInputProps>;
  Gradient: ComponentType<GradientProps>;
};
