import sortBy from 'lodash/sortBy';
import type {SnapshotResponse} from '../../../src/api/schema';
import {
  areOverlapping,
  parseInterval,
  serializeInterval,
  type IsoInterval,
} from '../../../src/domain/time/intervals';
import {
  addLocalMonths,
  getMonthStart,
} from '../../../src/domain/time/localDates';
import {getDayStart, toWallTime} from '../../../src/domain/time/zonedTime';
import {HttpError, defineWorkspaceRoute} from '../routing';

export const filterByRange = <TimedRow extends IsoInterval>(
  rows: TimedRow[],
  range: IsoInterval,
) =>
  sortBy(
    rows.filter(row =>
      areOverlapping(parseInterval(row), parseInterval(range)),
    ),
    'start',
  );

const getSnapshotRange = (timeZone: string) => {
  const monthStart = getMonthStart(toWallTime(Date.now(), timeZone).date);
  return serializeInterval({
    start: getDayStart(addLocalMonths(monthStart, -1), timeZone),
    end: getDayStart(addLocalMonths(monthStart, 25), timeZone),
  });
};

export const SYNC_ROUTES = [
  defineWorkspaceRoute(
    'GET /snapshot',
    ({workspace: {details, tables}}): SnapshotResponse => {
      const range = getSnapshotRange(details.timeZone);
      return {
        ...tables,
        bookings: filterByRange(tables.bookings, range),
        blocks: filterByRange(tables.blocks, range),
        workspace: details,
        revision: details.revision,
        rangeStart: range.start,
        rangeEnd: range.end,
      };
    },
  ),
  defineWorkspaceRoute('GET /changes', ({workspace, query}) => {
    const since = Number(query.since);
    if (
      since < workspace.purgedRevision ||
      since > workspace.details.revision
    ) {
      throw new HttpError(410, 'snapshot_required');
    }
    return workspace.getChanges(since);
  }),
];
