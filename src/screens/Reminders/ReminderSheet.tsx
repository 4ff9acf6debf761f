import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import {v4 as generateUuid} from 'uuid';
import Button from '../../components/Button';
import FormTextField from '../../components/fields/FormTextField';
import Sheet from '../../components/overlays/Sheet';
import {pickChangedFields} from '../../domain/changedFields';
import {getDueInstant} from '../../domain/reminders/groups';
import {listQuickDueTimes} from '../../domain/reminders/quickDueTimes';
import type {Reminder} from '../../domain/reminders/writes';
import type {Booking} from '../../domain/types';
import {useOverlay} from '../../hooks/useOverlay';
import {useWorkspace} from '../../hooks/useWorkspace';
import {selectBookingById} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';
import {showToast} from '../../utils/toast';
import BookingLinkField from './BookingLinkField';
import DueTimeFields from './DueTimeFields';
import ReminderActionRows from './ReminderActionRows';
import {buildReminderSchema, toDueTime} from './reminderForm';
import {useReminderActions} from './useReminderActions';

type ReminderSheetProps = {
  /** Undefined for a new reminder. */
  reminder?: Reminder;
  /** The booking that a new reminder starts linked to. */
  initialBooking?: Booking;
  onClose: () => void;
};

const ReminderSheet = ({
  reminder,
  initialBooking,
  onClose,
}: ReminderSheetProps) => {
  const overlay = useOverlay(onClose);
  const {workspace} = useWorkspace();
  const {timeZone} = workspace;
  const {createReminder, updateReminder} = useReminderActions();
  // One id for the sheet's lifetime, so that a double tap on Save makes no duplicate.
  const [newId] = useState(() => generateUuid());
  const [openedAt] = useState(Date.now);
  const listDueTimes = (booking: Booking | undefined) =>
    listQuickDueTimes(openedAt, timeZone, booking && Date.parse(booking.start));

  const {control, formState, handleSubmit} = useForm({
    resolver: zodResolver(buildReminderSchema(timeZone)),
    defaultValues: {
      title: reminder?.title ?? '',
      due: toDueTime(
        reminder
          ? getDueInstant(reminder)
          : listDueTimes(initialBooking)[0].instant,
        timeZone,
      ),
      bookingId: reminder ? reminder.bookingId : (initialBooking?.id ?? null),
    },
  });
  const due = useController({control, name: 'due'});
  const linkField = useController({control, name: 'bookingId'}).field;
  const linkedBooking = useAppSelector(state =>
    linkField.value === null
      ? undefined
      : selectBookingById(state, linkField.value),
  );

  const saveAndClose = (afterClose: () => void): Promise<unknown> =>
    handleSubmit(fields => {
      if (reminder) {
        updateReminder(reminder, pickChangedFields(fields, reminder));
      } else {
        createReminder({
          ...fields,
          id: newId,
          workspaceId: workspace.id,
          done: false,
        });
      }
      overlay.close(afterClose);
    })();
  const saveReminder = () => saveAndClose(() => showToast('Reminder saved'));

  return (
    <Sheet
      overlay={overlay}
      title={reminder ? 'Edit reminder' : 'New reminder'}
      hasChanges={formState.isDirty}
      footer={<Button label="Save reminder" onPress={saveReminder} />}>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="Call the florist…"
        autoFocus={!reminder}
        returnKeyType="done"
      />
      <DueTimeFields
        due={due.field.value}
        quickDueTimes={listDueTimes(linkedBooking)}
        isChanged={due.fieldState.isDirty}
        onChange={due.field.onChange}
      />
      <BookingLinkField
        bookingId={linkField.value}
        onChange={linkField.onChange}
      />
      {reminder && (
        <ReminderActionRows
          reminder={reminder}
          bookingId={linkField.value}
          overlay={overlay}
          saveAndClose={saveAndClose}
        />
      )}
    </Sheet>
  );
};

export default ReminderSheet;
