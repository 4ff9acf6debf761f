import * as reportsApi from '../../api/reports';
import type {ReportRowResponse} from '../../api/schema';
import {MAX_DATE, MIN_DATE} from '../../constants/limits';
import {serializeInterval} from '../../domain/time/intervals';
import {getDateRangeInterval} from '../../domain/time/zonedTime';
import type {Saga} from '../effects';
import {callWorkspaceApi} from '../requests';

// A whole year in any zone must lie inside the dates that the server accepts.
export const FIRST_REPORT_YEAR = Number(MIN_DATE.slice(0, 4)) + 1;
export const LAST_REPORT_YEAR = Number(MAX_DATE.slice(0, 4)) - 1;

export function* loadYearReport(
  year: number,
  timeZone: string,
): Saga<ReportRowResponse[]> {
  const interval = getDateRangeInterval(
    `${year}-01-01`,
    `${year}-12-31`,
    timeZone,
  );
  return yield* callWorkspaceApi(
    reportsApi.getReport,
    serializeInterval(interval),
  );
}
