import {useNavigation} from '@react-navigation/native';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import TextButton from '../../components/TextButton';
import type {Reminder} from '../../domain/reminders/writes';
import {joinDetails} from '../../domain/text';
import {useAppSelector} from '../../store/hooks';
import {
  selectEarlierOpenCount,
  selectRemindersDueToday,
} from '../../store/reminders/selectors';
import ReminderRow from './ReminderRow';
import SyncProblems from './SyncProblems';

const SHOWN_REMINDER_COUNT = 8;

type TodayRemindersProps = {
  onAdd: () => void;
  onOpen: (reminder: Reminder) => void;
};

const TodayReminders = ({onAdd, onOpen}: TodayRemindersProps) => {
  const navigation = useNavigation();
  const reminders = useAppSelector(selectRemindersDueToday);
  const earlierCount = useAppSelector(selectEarlierOpenCount);
  const hiddenCount = reminders.length - SHOWN_REMINDER_COUNT;
  const remainderText = joinDetails(
    hiddenCount > 0 && `${hiddenCount} more today`,
    earlierCount > 0 && `${earlierCount} overdue from before today`,
  );

  return (
    <>
      <SyncProblems />
      {reminders.length + earlierCount > 0 && (
        <>
          <SectionHeader
            title="Reminders"
            action={
              <TextButton
                label="Add"
                accessibilityLabel="Add a reminder"
                onPress={onAdd}
              />
            }
          />
          <RowGroup>
            {reminders.slice(0, SHOWN_REMINDER_COUNT).map(reminder => (
              <ReminderRow
                key={reminder.id}
                reminder={reminder}
                isDateShown={false}
                onOpen={onOpen}
              />
            ))}
            {remainderText !== '' && (
              <ListRow
                title={remainderText}
                titleColor={earlierCount > 0 ? 'danger' : 'primaryText'}
                onPress={() =>
                  navigation.navigate('Tabs', {screen: 'Reminders'})
                }
              />
            )}
          </RowGroup>
        </>
      )}
    </>
  );
};

export default TodayReminders;
