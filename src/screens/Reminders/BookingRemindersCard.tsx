import AppText from '../../components/AppText';
import Card from '../../components/Card';
import SectionHeader from '../../components/SectionHeader';
import TextButton from '../../components/TextButton';
import type {Booking} from '../../domain/types';
import {useAppSelector} from '../../store/hooks';
import {selectReminders} from '../../store/reminders/selectors';
import ReminderRow from './ReminderRow';
import {useReminderSheet} from './useReminderSheet';

type BookingRemindersCardProps = {booking: Booking};

const BookingRemindersCard = ({booking}: BookingRemindersCardProps) => {
  const reminders = useAppSelector(selectReminders).filter(
    ({bookingId}) => bookingId === booking.id,
  );
  const {sheet, openNewReminder, openReminder} = useReminderSheet(booking);
  return (
    <Card>
      <SectionHeader
        title="My reminders"
        action={<TextButton label="Remind me" onPress={openNewReminder} />}
      />
      {reminders.length === 0 && (
        <AppText variant="detail" color="textMuted">
          None for this booking yet.
        </AppText>
      )}
      {reminders.map(reminder => (
        <ReminderRow
          key={reminder.id}
          reminder={reminder}
          isClientShown={false}
          onOpen={openReminder}
        />
      ))}
      {sheet}
    </Card>
  );
};

export default BookingRemindersCard;
