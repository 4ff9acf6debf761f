import {zodResolver} from '@hookform/resolvers/zod';
import omit from 'lodash/omit';
import {useMemo, useRef, type RefObject} from 'react';
import {useForm} from 'react-hook-form';
import type {ScrollView} from 'react-native';
import type {BookingCreate} from '../../api/schema';
import type {Turnaround} from '../../domain/conflicts';
import {canEditPayments} from '../../domain/permissions';
import {serializeInterval} from '../../domain/time/intervals';
import {useWorkspace} from '../../hooks/useWorkspace';
import {usePlatformServices} from '../../platform/PlatformContext';
import {selectEventTypes} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';
import {
  buildBookingFormSchema,
  type BookingForm,
  type BookingFormOutput,
  type BookingFormValues,
} from './bookingFormSchema';
import {
  useSlotCheck,
  type SlotCheck,
  type SlotCheckOptions,
} from './useSlotCheck';

export type BookingFields = Omit<BookingCreate, 'id'> & Turnaround;

export type BookingEditor = {
  form: BookingForm;
  slotCheck: SlotCheck;
  canSetPrice: boolean;
  scrollRef: RefObject<ScrollView | null>;
  scrollToTop: () => void;
  toBookingFields: (values: BookingFormOutput) => BookingFields;
};

/** The state that Quick Booking and Edit Booking share. */
export const useBookingEditor = (
  defaultValues: BookingFormValues,
  slotCheckOptions: SlotCheckOptions,
): BookingEditor => {
  const {locale} = usePlatformServices();
  const canSetPrice = canEditPayments(useWorkspace().member);
  const eventTypes = useAppSelector(selectEventTypes);
  const resolver = useMemo(
    () => zodResolver(buildBookingFormSchema(locale, canSetPrice)),
    [locale, canSetPrice],
  );
  const form: BookingForm = useForm({resolver, defaultValues});
  const slotCheck = useSlotCheck(form, slotCheckOptions);
  const scrollRef = useRef<ScrollView>(null);
  return {
    form,
    slotCheck,
    canSetPrice,
    scrollRef,
    scrollToTop: () => scrollRef.current?.scrollTo({y: 0}),
    toBookingFields: ({totalPrice, eventTypeId, ...values}) => ({
      ...omit(values, 'times', 'repeat'),
      // A teammate may have deleted the chosen type, whose chip is then gone too.
      eventTypeId: eventTypes.find(({id}) => id === eventTypeId)?.id ?? null,
      ...slotCheck.slot,
      ...serializeInterval(slotCheck.slot),
      ...(canSetPrice && {totalPrice}),
    }),
  };
};
