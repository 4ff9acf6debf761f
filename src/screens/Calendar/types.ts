import type {FilteredSchedule} from '../../domain/calendar/filters';
import type {
  CalendarPosition,
  Period,
  StepDirection,
} from '../../domain/calendar/periods';
import type {SlotPress} from '../../domain/calendar/pressedSlot';
import type {LocalDate} from '../../domain/time/localDates';
import type {Block} from '../../domain/types';
import type {BookingPrefill} from '../BookingForm/useInitialValues';

export type CalendarSheet =
  | {name: 'goToDate'}
  | {name: 'blockTime'}
  | {name: 'blockDetail'; block: Block; date: LocalDate}
  | {name: 'quickBooking'; prefill: BookingPrefill};

export type CalendarControlProps = {
  position: CalendarPosition;
  onPositionChange: (position: CalendarPosition) => void;
  onOpenSheet: (sheet: CalendarSheet) => void;
};

export type CalendarActions = {
  stepPeriod: (direction: StepDirection) => void;
  openDay: (date: LocalDate) => void;
  openBooking: (bookingId: string) => void;
  openBlock: (block: Block, date: LocalDate) => void;
  /** Undefined for a member who may not book. */
  bookSlot: ((press: SlotPress) => void) | undefined;
};

export type CalendarViewProps = {
  /** The selected date, which is within `period`. */
  date: LocalDate;
  period: Period;
  schedule: FilteredSchedule;
  actions: CalendarActions;
};

export type Frame = {left: number; top: number; width: number; height: number};
