/** Launches the whole app, with its real store and sagas, on a fake device. */
import {act, render, type RenderOptions} from '@testing-library/react-native';
import App from '../../App';
import {createAppStore} from '../../src/store/createAppStore';
import type {FakeDevice} from './FakeDevice';
import {createVenue, type VenueOptions} from './venue';

let quitRunningApp: (() => void) | undefined;

export const quitApp = () => {
  quitRunningApp?.();
  quitRunningApp = undefined;
};

afterEach(quitApp);

export const advanceTime = (durationMs: number) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Quits the running app and starts a new store, which restores the cache without any screen. */
export const startStore = (device: FakeDevice, options?: RenderOptions) => {
  quitApp();
  const services = device.createServices();
  const store = createAppStore(services);
  quitRunningApp = store.stopSagas;

  const mountApp = async () => {
    const {unmount} = render(
      <App services={services} store={store} />,
      options,
    );
    quitRunningApp = () => {
      unmount();
      store.stopSagas();
    };
    await advanceTime(0);
  };
  return {store, mountApp};
};

/** Launching again on the same `device` is a restart. */
export const launchApp = async (
  device: FakeDevice,
  options?: RenderOptions,
) => {
  const {store, mountApp} = startStore(device, options);
  await mountApp();
  return store;
};

/** Opens the app on Today, signed in to a new fake workspace. */
export const launchSignedInApp = async (options?: VenueOptions) => {
  const venue = createVenue(options);
  return {...venue, store: await launchApp(venue.device)};
};
