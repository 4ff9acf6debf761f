import {useState} from 'react';
import {getConflictSearchInterval} from '../../domain/conflicts';
import {findDefaultSlot} from '../../domain/defaultSlot';
import type {Interval} from '../../domain/time/intervals';
import {addLocalDays, type LocalDate} from '../../domain/time/localDates';
import {toWallRange} from '../../domain/time/wallRanges';
import {getDateRangeInterval} from '../../domain/time/zonedTime';
import type {Workspace} from '../../domain/types';
import {useWorkspace} from '../../hooks/useWorkspace';
import {
  selectActiveSpaces,
  selectSchedule,
  selectToday,
} from '../../store/cache/selectors';
import {selectNow} from '../../store/device/selectors';
import {useAppStore} from '../../store/hooks';
import type {RootState} from '../../store/rootReducer';
import {NO_REPEAT, type BookingFormValues} from './bookingFormSchema';

const DEFAULT_SLOT_SEARCH_DAYS = 60;

export type BookingPrefill = {
  /** Opens on exactly this space and time. */
  slot?: Interval & {spaceId: string};
  /** Without `slot`, opens on a free time of this date. */
  date?: LocalDate;
  values?: Partial<BookingFormValues>;
};

const selectDefaultSlot = (
  state: RootState,
  workspace: Workspace,
  date: LocalDate | undefined,
) => {
  const firstDate = date ?? selectToday(state);
  const dayCount = date ? 1 : DEFAULT_SLOT_SEARCH_DAYS;
  const interval = getDateRangeInterval(
    firstDate,
    addLocalDays(firstDate, dayCount - 1),
    workspace.timeZone,
  );
  return findDefaultSlot(
    {
      workspace,
      spaces: selectActiveSpaces(state),
      firstDate,
      dayCount,
      now: selectNow(state),
    },
    selectSchedule(state, getConflictSearchInterval(interval)),
  );
};

/** The values that Quick Booking opens with. Later changes to the store leave them alone. */
export const useInitialValues = (
  prefill: BookingPrefill,
): BookingFormValues => {
  const store = useAppStore();
  const {workspace} = useWorkspace();
  const [initialValues] = useState((): BookingFormValues => {
    const slot =
      prefill.slot ??
      selectDefaultSlot(store.getState(), workspace, prefill.date);
    return {
      spaceId: slot.spaceId,
      times: toWallRange(slot, workspace.timeZone),
      setupMinutes: null,
      cleanupMinutes: null,
      clientName: '',
      clientPhone: '',
      guestCount: '',
      eventTypeId: null,
      clientEmail: '',
      notes: '',
      totalPrice: '',
      repeat: NO_REPEAT,
      ...prefill.values,
    };
  });
  return initialValues;
};
