import {z} from 'zod';
import {buildNameSchema} from '../../domain/fieldSchemas';
import {serializeInstant, type Instant} from '../../domain/time/intervals';
import type {WallTime} from '../../domain/time/localDates';
import {isSkippedTime, toWallTime} from '../../domain/time/zonedTime';

/** Holds both forms: a skipped wall time has no instant, and a repeated one has two. */
export type DueTime = WallTime & {instant: Instant};

export const toDueTime = (instant: Instant, timeZone: string): DueTime => ({
  ...toWallTime(instant, timeZone),
  instant,
});

export const buildReminderSchema = (timeZone: string) =>
  z
    .object({
      title: buildNameSchema('Say what to remind you of'),
      due: z.custom<DueTime>().refine(due => !isSkippedTime(due, timeZone)),
      bookingId: z.string().nullable(),
    })
    .transform(({due, ...fields}) => ({
      ...fields,
      dueAt: serializeInstant(due.instant),
    }));
