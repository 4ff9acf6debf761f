/** Applies server responses to the cache. Responses may arrive out of order; revisions decide. */
import type {ChangesResponse} from '../../api/schema';
import {findRow, putRow, removeRow, type TimedRow} from './monthBuckets';
import {MONTH_TABLES, SMALL_TABLES, type CacheState} from './state';

export type ReceivedRows = Partial<
  Omit<ChangesResponse, 'revision' | 'deletedIds'>
>;

type SyncedRow = {id: string; workspaceId: string; revision: number};

/** The revision of the cached row or of its deletion, or 0 for an unknown `id`. */
export const getKnownRevision = (cache: CacheState, id: string): number =>
  Math.max(
    cache.deletedRevisions[id] ?? 0,
    ...SMALL_TABLES.map(table => cache[table][id]?.revision ?? 0),
    ...MONTH_TABLES.map(
      table => findRow<SyncedRow>(cache[table], id)?.revision ?? 0,
    ),
  );

export const mergeRows = (cache: CacheState, received: ReceivedRows): void => {
  const {workspace} = cache;
  if (!workspace) {
    return;
  }
  const isNewer = (row: SyncedRow): boolean =>
    row.workspaceId === workspace.id &&
    row.revision > getKnownRevision(cache, row.id);

  if (
    received.workspace?.id === workspace.id &&
    received.workspace.revision > workspace.revision
  ) {
    cache.workspace = received.workspace;
  }
  for (const table of SMALL_TABLES) {
    const rowsById: Record<string, SyncedRow> = cache[table];
    for (const row of received[table]?.filter(isNewer) ?? []) {
      rowsById[row.id] = row;
    }
  }
  for (const table of MONTH_TABLES) {
    for (const row of received[table]?.filter(isNewer) ?? []) {
      putRow<TimedRow>(cache[table], row);
    }
  }
};

/** Removes the row unless the cache holds a copy that is newer than `revision`. */
export const mergeDeletion = (
  cache: CacheState,
  id: string,
  revision: number,
): void => {
  if (getKnownRevision(cache, id) <= revision) {
    cache.deletedRevisions[id] = revision;
    SMALL_TABLES.forEach(table => delete cache[table][id]);
    MONTH_TABLES.forEach(table => removeRow<TimedRow>(cache[table], id));
  }
};
