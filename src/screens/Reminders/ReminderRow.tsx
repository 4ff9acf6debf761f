import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import CheckMark from '../../components/CheckMark';
import Touchable from '../../components/Touchable';
import {SPACING} from '../../constants/theme';
import {getDueInstant, isOverdue} from '../../domain/reminders/groups';
import type {Reminder} from '../../domain/reminders/writes';
import {joinDetails} from '../../domain/text';
import {useFormatter} from '../../hooks/useFormatter';
import {selectBookingById} from '../../store/cache/selectors';
import {selectNow} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';
import {selectIsWaitingToSync} from '../../store/reminders/selectors';
import {useReminderActions} from './useReminderActions';

type ReminderRowProps = {
  reminder: Reminder;
  onOpen: (reminder: Reminder) => void;
  isDateShown?: boolean;
  isClientShown?: boolean;
};

const ReminderRow = ({
  reminder,
  onOpen,
  isDateShown = true,
  isClientShown = true,
}: ReminderRowProps) => {
  const {id, title, done, bookingId} = reminder;
  const {formatDateTime, formatTime} = useFormatter();
  const {toggleDone} = useReminderActions();
  const isLate = useAppSelector(state => isOverdue(reminder, selectNow(state)));
  const isWaiting = useAppSelector(state => selectIsWaitingToSync(state, id));
  const clientName = useAppSelector(
    state => bookingId && selectBookingById(state, bookingId)?.clientName,
  );
  const details = joinDetails(
    (isDateShown ? formatDateTime : formatTime)(getDueInstant(reminder)),
    isClientShown && clientName,
    isWaiting && 'Waiting to sync',
  );

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={title}
        aria-checked={done}
        onPress={() => toggleDone(reminder)}
        style={styles.checkbox}>
        <CheckMark isChecked={done} />
      </Touchable>
      <Touchable
        aria-label={`${title}, ${isLate ? 'overdue, ' : ''}${details}`}
        onPress={() => onOpen(reminder)}
        style={styles.texts}>
        <AppText
          variant="bodyStrong"
          color={done ? 'textMuted' : 'text'}
          style={done && styles.doneTitle}>
          {title}
        </AppText>
        <AppText
          variant="detail"
          color={isLate ? 'danger' : 'textMuted'}
          isTabular>
          {details}
        </AppText>
      </Touchable>
    </View>
  );
};

export default memo(ReminderRow);

const styles = StyleSheet.create({
  // The checkbox's touch target extends over the card's padding.
  row: {flexDirection: 'row', marginLeft: -SPACING.lg},
  checkbox: {
    justifyContent: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
  texts: {flex: 1, paddingVertical: 10},
  doneTitle: {textDecorationLine: 'line-through'},
});
