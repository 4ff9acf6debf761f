import lowerCase from 'lodash/lowerCase';
import type {ApiError, ApiErrorCode} from '../api/errors';
import {formatDuration} from '../domain/time/timeFormatter';

const TEXT_BY_CODE: Partial<Record<ApiErrorCode, string>> = {
  network_error: 'Can’t reach Hallday. Check your connection and try again.',
  timeout: 'That took too long. Check your connection and try again.',
  service_unavailable:
    'Hallday is unavailable right now. Try again in a moment.',
  forbidden: 'You no longer have permission to do that.',
  not_found: 'That no longer exists. A teammate may have deleted it.',
  schedule_conflict: 'That time is already taken.',
  version_mismatch: 'This booking changed; reload',
  invalid_transition:
    'That is no longer possible. A teammate may have changed it.',
  limit_reached: 'You’ve reached the most that Hallday allows of these.',
  last_active_space: 'You need at least one space that can be booked.',
  invite_used: 'Someone has already joined with that code.',
  ownership_transfer_required:
    'You own a workspace that has teammates. Transfer its ownership first.',
  payload_too_large: 'That is too large to send.',
};

/** Words an error for the user. The server's own message is written for programmers. */
export const getErrorText = ({
  code,
  retryAfterSeconds,
  fieldErrors,
}: ApiError): string => {
  if (code === 'rate_limited') {
    const waitMinutes = Math.ceil((retryAfterSeconds ?? 60) / 60);
    return `Too many tries. Try again in ${formatDuration(waitMinutes)}.`;
  }
  if (fieldErrors.length > 0) {
    return `Check the ${lowerCase(fieldErrors[0].field.replace(/Id$/, ''))} and try again.`;
  }
  return (
    TEXT_BY_CODE[code] ?? 'Something went wrong on our side. Please try again.'
  );
};
