import type {ReactNode} from 'react';
import {useFormState} from 'react-hook-form';
import Sheet from '../../components/overlays/Sheet';
import type {Overlay} from '../../hooks/useOverlay';
import type {BookingForm} from './bookingFormSchema';

type FormSheetProps = {
  overlay: Overlay;
  title: string;
  form: BookingForm;
  footer: ReactNode;
  children: ReactNode;
};

/** Takes the full height, so that it keeps its size as cards appear in the form. */
const FormSheet = ({form, ...sheetProps}: FormSheetProps) => {
  const {isDirty} = useFormState({control: form.control});

  const focusEmptyName = (): void => {
    if (!isDirty && form.getValues('clientName') === '') {
      form.setFocus('clientName');
    }
  };

  return (
    <Sheet
      {...sheetProps}
      hasChanges={isDirty}
      hasOwnScrolling
      onOpened={focusEmptyName}
    />
  );
};

export default FormSheet;
