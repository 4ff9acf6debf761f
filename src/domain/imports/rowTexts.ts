/** Words what the server says about a row of an imported file. */
import type {ImportReason, ImportResponse, ImportRow} from '../../api/schema';
import {MAX_BOOKING_DAYS, TIME_STEP_MINUTES} from '../../constants/limits';
import {getFieldNoun} from './fieldLabels';

export type RowNoun = 'row' | 'event';

export const getRowNoun = ({format}: ImportResponse): RowNoun =>
  format === 'ics' ? 'event' : 'row';

export const ADJUSTMENT_TEXTS: Record<
  ImportRow['adjustments'][number],
  string
> = {
  times_widened: `Times widened to ${TIME_STEP_MINUTES}-minute steps`,
  all_day: 'No times given, so it takes the whole day',
  ends_next_day: 'Runs past midnight, so it ends the next day',
  guest_count_defaulted: 'No guest count given, so it is set to 1',
  default_space_used:
    'Its space isn’t matched, so it goes in the one you chose',
  event_type_created: 'Its event type is new, and will be added',
  payment_status_derived: 'Payment status worked out from the amounts',
};

export const describeReason = (
  {code, field, value, otherRowNumber}: ImportReason,
  rowNoun: RowNoun,
): string => {
  const fieldNoun = field ? getFieldNoun(field) : 'value';
  const subject = value ? `The ${fieldNoun} “${value}”` : `The ${fieldNoun}`;
  const otherName = value ? ` (${value})` : '';
  switch (code) {
    case 'missing_value':
      return `The ${fieldNoun} is missing.`;
    case 'invalid_value':
      return `${subject} can’t be read.`;
    case 'value_too_long':
      return `The ${fieldNoun} is too long.`;
    case 'value_out_of_range':
      return `${subject} is outside what Hallday allows.`;
    case 'ambiguous_number':
      return `${subject} can be read two ways. Go back and choose how numbers are written.`;
    case 'extra_cells':
      return 'It has more cells than there are headings. Look for a stray comma or semicolon.';
    case 'unknown_space':
      return `${subject} isn’t matched to one of yours.`;
    case 'archived_space':
      return `${subject} is archived.`;
    case 'skipped_time':
      return `${subject} doesn’t exist on that day, because the clocks go forward.`;
    case 'end_not_after_start':
      return 'The end isn’t after the start.';
    case 'duration_too_long':
      return `It lasts longer than ${MAX_BOOKING_DAYS} days.`;
    case 'inconsistent_payment':
      return `${subject} doesn’t agree with the other payment details.`;
    case 'too_many_event_types':
      return `${subject} is new, and you have no room for more event types.`;
    case 'conflicts_with_booking':
      return `The space is already booked then${otherName}.`;
    case 'conflicts_with_block':
      return `The space is blocked then${otherName}.`;
    case 'conflicts_with_row':
      return `It overlaps ${rowNoun} ${otherRowNumber}${otherName}.`;
    case 'duplicate_of_booking':
      return 'This booking is already in Hallday.';
    case 'duplicate_of_row':
      return `It repeats ${rowNoun} ${otherRowNumber}.`;
  }
};
