import {importBookings} from '../../api/imports';
import type {ImportResponse} from '../../api/schema';
import type {UploadControls} from '../../api/transfers';
import type {UploadFile} from '../../domain/files';
import type {ImportOptions} from '../../domain/imports/options';
import type {Saga} from '../effects';
import {callWorkspaceApi, writeToWorkspace} from '../requests';

export function* previewImport(
  file: UploadFile,
  options: ImportOptions,
  controls: UploadControls,
): Saga<ImportResponse> {
  return yield* callWorkspaceApi(
    importBookings,
    file,
    {...options, dryRun: true},
    controls,
  );
}

/** The sync that follows the write brings the new bookings and event types. */
export function* commitImport(
  file: UploadFile,
  options: ImportOptions,
): Saga<ImportResponse> {
  return yield* writeToWorkspace(importBookings, file, {
    ...options,
    dryRun: false,
  });
}
