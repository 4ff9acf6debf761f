import type {paths} from '../api/schema';
import {getYearText, type Period} from './calendar/periods';
import {
  addLocalDays,
  addLocalMonths,
  getMonthStart,
  type LocalDate,
} from './time/localDates';

/** The most whole months that always fit the server's limit of 400 days. */
const MAX_EXPORT_MONTHS = 13;

export type ExportFormat =
  paths['/workspaces/{workspaceId}/exports']['get']['parameters']['query']['format'];

export const EXPORT_MEDIA_TYPES: Record<ExportFormat, string> = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  ics: 'text/calendar',
};

const buildMonthsRange = (
  firstDate: LocalDate,
  monthCount: number,
): Period => ({
  firstDate,
  lastDate: addLocalDays(addLocalMonths(firstDate, monthCount), -1),
});

export const getYearRange = (date: LocalDate): Period =>
  buildMonthsRange(`${getYearText(date)}-01-01`, 12);

export const listRangePresets = (
  today: LocalDate,
): {label: string; range: Period}[] => [
  {label: 'This year', range: getYearRange(today)},
  {label: 'Last year', range: getYearRange(addLocalMonths(today, -12))},
  {label: 'Next 12 months', range: buildMonthsRange(today, 12)},
  {label: 'This month', range: buildMonthsRange(getMonthStart(today), 1)},
  {
    label: 'Last month',
    range: buildMonthsRange(addLocalMonths(getMonthStart(today), -1), 1),
  },
];

/** Returns why the range cannot be exported. */
export const validateExportRange = ({
  firstDate,
  lastDate,
}: Period): string | undefined => {
  if (lastDate < firstDate) {
    return 'The last date can’t be before the first.';
  }
  if (lastDate > buildMonthsRange(firstDate, MAX_EXPORT_MONTHS).lastDate) {
    return `One file holds up to ${MAX_EXPORT_MONTHS} months. Export a longer period in parts.`;
  }
  return undefined;
};
