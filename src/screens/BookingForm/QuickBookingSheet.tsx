import {zodResolver} from '@hookform/resolvers/zod';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useRef, useState} from 'react';
import {useForm} from 'react-hook-form';
import type {ScrollView} from 'react-native';
import {v4 as generateUuid} from 'uuid';
import Sheet from '../../components/overlays/Sheet';
import TextButton from '../../components/TextButton';
import {parseInterval} from '../../domain/time/intervals';
import {useFormatter} from '../../hooks/useFormatter';
import {useOperation} from '../../hooks/useOperation';
import {useOverlay} from '../../hooks/useOverlay';
import {createBooking} from '../../store/bookings/operations';
import {selectTimeZone} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';
import {showToast} from '../../utils/toast';
import OnlineButton from '../Common/OnlineButton';
import {bookingFormSchema, toBookingFields} from './bookingFormSchema';
import ClientFields from './ClientFields';
import ConflictCard from './ConflictCard';
import DetailFields from './DetailFields';
import SpaceChips from './SpaceChips';
import TimeFields from './TimeFields';
import {useInitialValues, type BookingPrefill} from './useInitialValues';
import {useSlotCheck} from './useSlotCheck';

type QuickBookingSheetProps = {
  prefill?: BookingPrefill;
  onClose: () => void;
};

const QuickBookingSheet = ({prefill = {}, onClose}: QuickBookingSheetProps) => {
  const overlay = useOverlay(onClose);
  const {formatDateTimeRange} = useFormatter();
  const timeZone = useAppSelector(selectTimeZone);
  const creation = useOperation(createBooking);
  const form = useForm({
    resolver: zodResolver(bookingFormSchema),
    defaultValues: useInitialValues(prefill),
  });
  // One id for every attempt, so that a retry after a lost response makes no duplicate.
  const [bookingId] = useState(() => generateUuid());
  const hasAttemptedSave = useRef(false);
  const scrollRef = useRef<ScrollView>(null);
  const [areDetailsShown, setAreDetailsShown] = useState(false);
  const slotCheck = useSlotCheck(form, bookingId);
  const {space, timeError, conflict} = slotCheck;

  const saveBooking = form.handleSubmit(async values => {
    const result = await creation.run(
      {id: bookingId, ...toBookingFields(values, timeZone)},
      hasAttemptedSave.current,
    );
    hasAttemptedSave.current = true;
    if (result.ok) {
      overlay.close(() =>
        showToast(
          `Booked for ${formatDateTimeRange(parseInterval(result.value))}`,
        ),
      );
    } else if (result.error.conflict) {
      scrollRef.current?.scrollTo({y: 0});
    }
  });

  return (
    <Sheet
      overlay={overlay}
      title="Quick Booking"
      hasChanges={form.formState.isDirty}
      scrollRef={scrollRef}
      footer={
        <OnlineButton
          label="Save booking"
          offlineReason="Booking needs a connection."
          onPress={saveBooking}
          isDisabled={timeError !== null || conflict !== null}
          isLoading={creation.isRunning}
        />
      }>
      <SpaceChips form={form} />
      <TimeFields form={form} slotCheck={slotCheck} />
      {conflict && space && <ConflictCard conflict={conflict} space={space} />}
      <ClientFields form={form} space={space} />
      {areDetailsShown ? (
        <DetailFields form={form} />
      ) : (
        <TextButton
          label="More details"
          trailingIcon={ChevronDown}
          onPress={() => setAreDetailsShown(true)}
        />
      )}
    </Sheet>
  );
};

export default QuickBookingSheet;
