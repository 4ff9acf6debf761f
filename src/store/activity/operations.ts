import * as activityApi from '../../api/activity';
import type {ActivityEntryResponse} from '../../api/schema';
import type {Saga} from '../effects';
import {loadPages, type PagedItems} from '../paging';
import {callWorkspaceApi} from '../requests';

export function* loadActivity(
  itemCount: number,
): Saga<PagedItems<ActivityEntryResponse>> {
  return yield* loadPages<ActivityEntryResponse>(itemCount, (limit, entries) =>
    callWorkspaceApi(activityApi.listActivity, {
      limit,
      before: entries.at(-1)?.sequenceNumber,
    }),
  );
}
