import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import {SPACING} from '../../constants/theme';
import type {GroupName} from '../../domain/reminders/groups';

const GROUP_TITLES: Record<GroupName, string> = {
  overdue: 'Overdue',
  today: 'Today',
  upcoming: 'Upcoming',
  done: 'Done',
};

type GroupHeaderProps = {name: GroupName; reminderCount: number};

const GroupHeader = ({name, reminderCount}: GroupHeaderProps) => (
  <View
    accessible
    role="heading"
    aria-label={`${GROUP_TITLES[name]}, ${reminderCount}`}
    style={styles.header}>
    <AppText
      variant="subheading"
      color={name === 'overdue' ? 'danger' : 'text'}>
      {GROUP_TITLES[name]}
    </AppText>
    <AppText variant="detail" color="textMuted" isTabular>
      {reminderCount}
    </AppText>
  </View>
);

export default GroupHeader;

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACING.sm,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
