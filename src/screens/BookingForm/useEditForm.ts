import {useState} from 'react';
import {pickChangedFields} from '../../domain/changedFields';
import type {Booking} from '../../domain/types';
import {usePlatformServices} from '../../platform/PlatformContext';
import {selectSpaces, selectTimeZone} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';
import type {BookingFormOutput} from './bookingFormSchema';
import {pickEditedValues, toFormValues} from './editedValues';
import {
  useBookingEditor,
  type BookingEditor,
  type BookingFields,
} from './useBookingEditor';

type EditForm = {
  editor: BookingEditor;
  /** The booking when the form opened. */
  initial: Booking;
  /** The version that the form is based on. */
  original: Booking;
  getChanges: (values: BookingFormOutput) => Partial<BookingFields>;
  /** Bases the form on `latest`, and keeps the values that the user has changed. */
  rebaseForm: (latest: Booking) => void;
};

export const useEditForm = (
  booking: Booking,
  includesFollowing: boolean,
): EditForm => {
  const context = {
    spaces: useAppSelector(selectSpaces),
    timeZone: useAppSelector(selectTimeZone),
    locale: usePlatformServices().locale,
  };
  const [initial] = useState(booking);
  const [original, setOriginal] = useState(booking);
  const [originalValues, setOriginalValues] = useState(() =>
    toFormValues(booking, context),
  );
  const editor = useBookingEditor(originalValues, {
    original,
    isReplaced: ({id, seriesId, start}) =>
      id === original.id ||
      (includesFollowing &&
        seriesId === original.seriesId &&
        start > original.start),
  });

  const rebaseForm = (latest: Booking): void => {
    const {getValues, reset} = editor.form;
    const editedValues = pickEditedValues(getValues(), originalValues);
    const latestValues = toFormValues(latest, context);
    reset(latestValues);
    reset({...latestValues, ...editedValues}, {keepDefaultValues: true});
    setOriginal(latest);
    setOriginalValues(latestValues);
  };

  return {
    editor,
    initial,
    original,
    getChanges: values =>
      pickChangedFields(editor.toBookingFields(values), {
        ...original,
        // The form trims notes, which is no change by the user.
        notes: original.notes.trim(),
      }),
    rebaseForm,
  };
};
