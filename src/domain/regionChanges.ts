/** Says what a new time zone or currency does to the values that the workspace shows. */
import type {DeviceLocale} from './locale';
import {formatAmount} from './money';
import type {LocalDate} from './time/localDates';
import type {TimeFormatter} from './time/timeFormatter';
import {toInstant, toWallTime} from './time/zonedTime';
import {getZoneCity} from './time/zoneNames';

const EXAMPLE_TIME = '14:00';
const EXAMPLE_AMOUNT = '200';

type Change = {from: string; to: string};

export const describeTimeZoneChange = (
  {from, to}: Change,
  today: LocalDate,
  {formatDate, formatLocalTime}: TimeFormatter,
): string => {
  const {date, time} = toWallTime(
    toInstant({date: today, time: EXAMPLE_TIME}, from),
    to,
  );
  const dateSuffix = date === today ? '' : ` on ${formatDate(date)}`;
  return `Everyone will see bookings, blocked time and reminders in ${getZoneCity(to)} time. A booking at ${formatLocalTime(EXAMPLE_TIME)} today will show as ${formatLocalTime(time)}${dateSuffix}.`;
};

export const describeCurrencyChange = (
  {from, to}: Change,
  locale: DeviceLocale,
): string =>
  `Amounts aren’t converted: ${formatAmount(EXAMPLE_AMOUNT, from, locale)} will show as ${formatAmount(EXAMPLE_AMOUNT, to, locale)}.`;
