import type {UploadFile} from '../domain/files';
import type {ImportOptions} from '../domain/imports/options';
import type {ApiClient} from './client';
import type {ImportResponse} from './schema';
import {uploadFile, type UploadControls} from './transfers';

export const importBookings = (
  client: ApiClient,
  workspaceId: string,
  file: UploadFile,
  {
    dryRun,
    columnMapping,
    spaceMapping,
    ...textFields
  }: ImportOptions & {dryRun: boolean},
  controls?: UploadControls,
): Promise<ImportResponse> =>
  uploadFile(
    client,
    `/workspaces/${workspaceId}/imports`,
    file,
    {
      ...textFields,
      dryRun: String(dryRun),
      columnMapping: columnMapping && JSON.stringify(columnMapping),
      spaceMapping: spaceMapping && JSON.stringify(spaceMapping),
    },
    controls,
  );
