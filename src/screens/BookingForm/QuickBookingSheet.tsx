import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {Keyboard} from 'react-native';
import type {SeriesCreate} from '../../api/schema';
import {canCreateBooking} from '../../domain/permissions';
import {parseInterval} from '../../domain/time/intervals';
import type {Booking} from '../../domain/types';
import {useCreation} from '../../hooks/useCreation';
import {useFormatter} from '../../hooks/useFormatter';
import {useOpenBooking} from '../../hooks/useOpenBooking';
import {useOverlay} from '../../hooks/useOverlay';
import {useWorkspace} from '../../hooks/useWorkspace';
import {createBookings} from '../../store/series/operations';
import {markRefusedFields} from '../../utils/refusedFields';
import {showToast} from '../../utils/toast';
import FormFields from './FormFields';
import FormSheet from './FormSheet';
import SaveButton from './SaveButton';
import SeriesReviewSheet from './SeriesReviewSheet';
import {useBookingEditor} from './useBookingEditor';
import {useInitialValues, type BookingPrefill} from './useInitialValues';

type QuickBookingSheetProps = {
  prefill?: BookingPrefill;
  onClose: () => void;
};

const QuickBookingSheet = ({prefill = {}, onClose}: QuickBookingSheetProps) => {
  const openBooking = useOpenBooking();
  const overlay = useOverlay(onClose);
  const {formatDateTimeRange} = useFormatter();
  const {member} = useWorkspace();
  const creation = useCreation(createBookings);
  const editor = useBookingEditor(useInitialValues(prefill), {
    isReplaced: ({id, seriesId}) => [id, seriesId].includes(creation.id),
  });
  const {form, slotCheck} = editor;
  const isRepeating =
    useWatch({control: form.control, name: 'repeat.frequency'}) !== null;
  const [series, setSeries] = useState<SeriesCreate | null>(null);

  const handleSaved = (bookings: Booking[]): void =>
    overlay.close(() =>
      showToast(
        bookings.length === 1
          ? `Booked for ${formatDateTimeRange(parseInterval(bookings[0]))}`
          : `Booked ${bookings.length} dates`,
        {label: 'Open', onPress: () => openBooking(bookings[0].id)},
      ),
    );

  const submitForm = form.handleSubmit(async values => {
    const fields = editor.toBookingFields(values);
    if (values.repeat) {
      Keyboard.dismiss();
      setSeries({...fields, recurrence: values.repeat});
      return;
    }
    const result = await creation.save(fields);
    markRefusedFields(form, result);
    if (result.ok) {
      handleSaved(result.value);
    } else if (result.error.conflict) {
      editor.scrollToTop();
    }
  });

  return (
    <FormSheet
      overlay={overlay}
      title="Quick Booking"
      form={form}
      footer={
        <SaveButton
          label={isRepeating ? 'Review dates' : 'Save booking'}
          // A series can skip its first date like any other.
          slotCheck={isRepeating ? {...slotCheck, conflict: null} : slotCheck}
          isPermitted={canCreateBooking(member)}
          isLoading={creation.isRunning}
          onPress={submitForm}
        />
      }>
      <FormFields editor={editor} isNew />
      {series && (
        <SeriesReviewSheet
          series={series}
          creation={creation}
          onSaved={handleSaved}
          onClose={() => setSeries(null)}
        />
      )}
    </FormSheet>
  );
};

export default QuickBookingSheet;
