import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../constants/theme';
import {useAppSelector} from '../../store/hooks';
import {selectPermission} from '../../store/notifications/selectors';
import OfflineBanner from '../Common/OfflineBanner';
import NotificationNote from './NotificationNote';
import SyncProblems from './SyncProblems';

/** What stands above the list on the Reminders tab. */
const ReminderNotices = () => {
  // A denied permission is the user's decision, so only Settings mentions it.
  const isDenied = useAppSelector(selectPermission) === 'denied';
  return (
    <View style={styles.notices}>
      {/* An empty first child puts a gap above the notices only when there are some. */}
      <View />
      <OfflineBanner />
      <SyncProblems />
      {!isDenied && <NotificationNote />}
    </View>
  );
};

export default ReminderNotices;

const styles = StyleSheet.create({
  notices: {gap: SPACING.lg},
});
