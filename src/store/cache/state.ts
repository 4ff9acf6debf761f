import type {Instant, Interval} from '../../domain/time/intervals';
import type {
  Block,
  Booking,
  EventType,
  Member,
  Space,
  Worker,
  Workspace,
} from '../../domain/types';
import type {MonthBuckets} from './monthBuckets';

/** The app's copy of the active workspace. `workspace` is null until there is one. */
export type CacheState = {
  workspace: Workspace | null;
  /** The cache holds every change up to this revision. */
  revision: number;
  lastSyncedAt: Instant | null;
  spaces: Record<string, Space>;
  members: Record<string, Member>;
  workers: Record<string, Worker>;
  eventTypes: Record<string, EventType>;
  bookings: MonthBuckets<Booking>;
  blocks: MonthBuckets<Block>;
  /** The cache holds every booking and block that overlaps these intervals. */
  loadedIntervals: Interval[];
  /** By row id: a copy with this revision or a lower one predates the row's deletion. */
  deletedRevisions: Record<string, number>;
};

export const EMPTY_CACHE: CacheState = {
  workspace: null,
  revision: 0,
  lastSyncedAt: null,
  spaces: {},
  members: {},
  workers: {},
  eventTypes: {},
  bookings: {},
  blocks: {},
  loadedIntervals: [],
  deletedRevisions: {},
};

export const SMALL_TABLES = [
  'spaces',
  'members',
  'workers',
  'eventTypes',
] as const;
export const MONTH_TABLES = ['bookings', 'blocks'] as const;
