/**
 * Applies server responses to a draft of the cache. Responses may arrive out of order; revisions
 * decide. Lookups read `current(cache)`, since a draft creates a proxy for every bucket it visits.
 */
import {current} from '@reduxjs/toolkit';
import type {ChangesResponse} from '../../api/schema';
import {addRow, findRow, removeRow, type TimedRow} from './monthBuckets';
import {MONTH_TABLES, SMALL_TABLES, type CacheState} from './state';

export type ReceivedRows = Partial<
  Omit<ChangesResponse, 'revision' | 'deletedIds'>
>;

type SyncedRow = {id: string; workspaceId: string; revision: number};

/** The revision of the cached row or of its deletion, or 0 for an unknown `id`. */
const getKnownRevision = (cache: CacheState, id: string): number =>
  Math.max(
    cache.deletedRevisions[id] ?? 0,
    ...SMALL_TABLES.map(table => cache[table][id]?.revision ?? 0),
    ...MONTH_TABLES.map(
      table => findRow<SyncedRow>(cache[table], id)?.revision ?? 0,
    ),
  );

export const mergeRows = (cache: CacheState, received: ReceivedRows): void => {
  const previousCache = current(cache);
  const {workspace} = previousCache;
  if (!workspace) {
    return;
  }
  const isNewer = (row: SyncedRow): boolean =>
    row.workspaceId === workspace.id &&
    row.revision > getKnownRevision(previousCache, row.id);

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
      removeRow<TimedRow>(
        cache[table],
        findRow<TimedRow>(previousCache[table], row.id),
      );
      addRow<TimedRow>(cache[table], row);
    }
  }
};

/** Keeps a row that is newer than `revision`. Without a `revision`, removes every row of `ids`. */
export const mergeDeletions = (
  cache: CacheState,
  ids: string[],
  revision?: number,
): void => {
  const previousCache = current(cache);
  for (const id of ids) {
    const knownRevision = getKnownRevision(previousCache, id);
    const deletedRevision = revision ?? knownRevision;
    if (knownRevision <= deletedRevision) {
      cache.deletedRevisions[id] = deletedRevision;
      SMALL_TABLES.forEach(table => delete cache[table][id]);
      MONTH_TABLES.forEach(table =>
        removeRow<TimedRow>(
          cache[table],
          findRow<TimedRow>(previousCache[table], id),
        ),
      );
    }
  }
};
