import {act, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {toMinuteOfDay} from '../../src/domain/time/localDates';
import {getDayMetrics} from '../../src/screens/Calendar/gridMetrics';
import {advanceTime, launchSignedInApp} from './app';
import {pressControl} from './interactions';
import type {VenueOptions} from './venue';

export const PHONE_WINDOW = {width: 390, height: 844, scale: 3, fontScale: 1};
const SETTLE_MS = 600;

export const selectView = (name: 'Month' | 'Week' | 'Day') =>
  pressControl('radio', name);

export const launchCalendar = async (
  view: 'Month' | 'Week' | 'Day',
  options?: VenueOptions,
) => {
  Dimensions.set({window: PHONE_WINDOW, screen: PHONE_WINDOW});
  const app = await launchSignedInApp(options);
  await pressControl('tab', 'Calendar');
  await selectView(view);
  return app;
};

export const getPeriodTitle = (): string =>
  screen
    .getByLabelText(/, go to a date$/)
    .props.accessibilityLabel.replace(', go to a date', '');

export const listShownClients = (): string[] =>
  screen
    .queryAllByLabelText(/guests?, /)
    .map(item => item.props.accessibilityLabel.split(', ')[0]);

export const longPressPoint = async (
  date: string,
  point: {x: number; y: number},
) => {
  act(() =>
    fireGestureHandler(getByGestureTestId(`slots-${date}`), [
      {state: State.BEGAN},
      {state: State.ACTIVE, ...point},
    ]),
  );
  await advanceTime(SETTLE_MS);
};

/** In Day, with the two default spaces. */
export const longPressTime = (date: string, time: string, laneIndex = 0) => {
  const {laneWidth, minuteHeight} = getDayMetrics(
    {...PHONE_WINDOW, isWide: false},
    2,
  );
  return longPressPoint(date, {
    x: (laneIndex + 0.5) * laneWidth,
    y: toMinuteOfDay(time) * minuteHeight,
  });
};

export const swipePeriod = async (translationX: number) => {
  act(() =>
    fireGestureHandler(getByGestureTestId('period-swipe'), [
      {state: State.BEGAN},
      {state: State.ACTIVE},
      {state: State.END, translationX, velocityX: 0},
    ]),
  );
  await advanceTime(SETTLE_MS);
};
