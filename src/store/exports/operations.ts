import {select} from 'typed-redux-saga';
import {exportBookings} from '../../api/exports';
import type {Period} from '../../domain/calendar/periods';
import {EXPORT_MEDIA_TYPES, type ExportFormat} from '../../domain/exports';
import type {DownloadedFile} from '../../domain/files';
import {serializeInterval} from '../../domain/time/intervals';
import {getDateRangeInterval} from '../../domain/time/zonedTime';
import {selectTimeZone} from '../cache/selectors';
import type {Saga} from '../effects';
import {callWorkspaceApi} from '../requests';

export function* downloadExport(
  format: ExportFormat,
  {firstDate, lastDate}: Period,
): Saga<DownloadedFile> {
  const timeZone = yield* select(selectTimeZone);
  const interval = serializeInterval(
    getDateRangeInterval(firstDate, lastDate, timeZone),
  );
  return {
    name: `bookings-${firstDate}-to-${lastDate}.${format}`,
    mediaType: EXPORT_MEDIA_TYPES[format],
    content: yield* callWorkspaceApi(exportBookings, format, interval),
  };
}
