import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {SectionList, StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import AppText from '../../components/AppText';
import CardCell from '../../components/CardCell';
import FloatingButton, {
  FLOATING_BUTTON_CLEARANCE,
} from '../../components/FloatingButton';
import TabHeader from '../../components/TabHeader';
import {CONTENT_COLUMN, SPACING} from '../../constants/theme';
import {GROUP_NAMES} from '../../domain/reminders/groups';
import {useAppSelector} from '../../store/hooks';
import {refreshReminders} from '../../store/reminders/operations';
import {
  LISTED_DONE_COUNT,
  selectIsDoneListFull,
  selectReminderGroups,
  selectRemindersStatus,
} from '../../store/reminders/selectors';
import {remindersRequested} from '../../store/reminders/slice';
import SyncRefreshControl from '../Common/SyncRefreshControl';
import EmptyReminders from './EmptyReminders';
import GroupHeader from './GroupHeader';
import ReminderNotices from './ReminderNotices';
import ReminderRow from './ReminderRow';
import {useReminderSheet} from './useReminderSheet';

const RemindersScreen = () => {
  const dispatch = useDispatch();
  const groups = useAppSelector(selectReminderGroups);
  const status = useAppSelector(selectRemindersStatus);
  const isDoneListFull = useAppSelector(selectIsDoneListFull);
  const {sheet, openNewReminder, openReminder} = useReminderSheet();
  const sections = GROUP_NAMES.map(key => ({key, data: groups[key]})).filter(
    ({data}) => data.length > 0,
  );
  // The empty state has a button of its own.
  const isEmpty = status === 'loaded' && sections.length === 0;

  useFocusEffect(
    useCallback(() => {
      dispatch(remindersRequested());
    }, [dispatch]),
  );

  return (
    <>
      <TabHeader title="Reminders" />
      <SectionList
        sections={sections}
        keyExtractor={reminder => reminder.id}
        initialNumToRender={20}
        windowSize={7}
        stickySectionHeadersEnabled={false}
        refreshControl={<SyncRefreshControl saga={refreshReminders} />}
        contentContainerStyle={styles.content}
        ListHeaderComponent={ReminderNotices}
        ListEmptyComponent={
          <View style={styles.emptyList}>
            <EmptyReminders status={status} onAdd={openNewReminder} />
          </View>
        }
        ListFooterComponent={
          isDoneListFull ? (
            <AppText
              variant="detail"
              color="textMuted"
              isCentered
              style={styles.footer}>
              Done shows the last {LISTED_DONE_COUNT} reminders you completed.
            </AppText>
          ) : undefined
        }
        renderSectionHeader={({section}) => (
          <GroupHeader name={section.key} reminderCount={section.data.length} />
        )}
        renderItem={({item, index, section}) => (
          <CardCell index={index} cellCount={section.data.length}>
            <ReminderRow
              reminder={item}
              isDateShown={section.key !== 'today'}
              onOpen={openReminder}
            />
          </CardCell>
        )}
      />
      {!isEmpty && (
        <FloatingButton label="Add a reminder" onPress={openNewReminder} />
      )}
      {sheet}
    </>
  );
};

export default RemindersScreen;

const styles = StyleSheet.create({
  content: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  emptyList: {flexGrow: 1, paddingTop: SPACING.lg},
  footer: {paddingTop: SPACING.lg},
});
