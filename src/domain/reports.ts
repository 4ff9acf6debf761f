import sumBy from 'lodash/sumBy';
import type {ReportRowResponse} from '../api/schema';
import {fromThousandths, toThousandths} from './money';

export type ReportTotals = Omit<ReportRowResponse, 'month' | 'spaceId'>;

/** The totals that can be charted. */
export const REPORT_METRICS = [
  'bookingCount',
  'bookedMinutes',
  'guestCount',
  'receivedAmount',
  'dueAmount',
] as const;

export type ReportMetric = (typeof REPORT_METRICS)[number];

export const METRIC_LABELS: Record<ReportMetric, string> = {
  bookingCount: 'Bookings',
  bookedMinutes: 'Hours',
  guestCount: 'Guests',
  receivedAmount: 'Received',
  dueAmount: 'Due',
};

export const isMoneyMetric = (
  metric: ReportMetric,
): metric is 'receivedAmount' | 'dueAmount' =>
  metric === 'receivedAmount' || metric === 'dueAmount';

const sumAmounts = (amounts: string[]): string =>
  fromThousandths(sumBy(amounts, toThousandths));

export const sumReportRows = (rows: ReportRowResponse[]): ReportTotals => ({
  bookingCount: sumBy(rows, 'bookingCount'),
  bookedMinutes: sumBy(rows, 'bookedMinutes'),
  guestCount: sumBy(rows, 'guestCount'),
  cancelledCount: sumBy(rows, 'cancelledCount'),
  unrecordedPaymentCount: sumBy(rows, 'unrecordedPaymentCount'),
  receivedAmount: sumAmounts(rows.map(row => row.receivedAmount)),
  dueAmount: sumAmounts(rows.map(row => row.dueAmount)),
  cancelledReceivedAmount: sumAmounts(
    rows.map(row => row.cancelledReceivedAmount),
  ),
});

/** The length of each bar of a chart, from 0 to 1. */
export const getBarFractions = (
  totals: ReportTotals[],
  metric: ReportMetric,
): number[] => {
  const values = totals.map(total => Number(total[metric]));
  const maxValue = Math.max(...values);
  return values.map(value => (maxValue === 0 ? 0 : value / maxValue));
};
