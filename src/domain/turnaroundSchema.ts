import {z} from 'zod';
import {MAX_TURNAROUND_MINUTES} from '../constants/limits';

/** Typed set-up or clean-up minutes. Empty text is 0. */
export const turnaroundMinutesSchema = z
  .string()
  .trim()
  .refine(
    text => /^\d*$/.test(text) && Number(text) <= MAX_TURNAROUND_MINUTES,
    `Enter 0 to ${MAX_TURNAROUND_MINUTES.toLocaleString('en')}`,
  )
  .transform(Number);
