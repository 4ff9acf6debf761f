import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Clock from 'lucide-react-native/icons/clock';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import Button from '../../components/Button';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import {SPACING} from '../../constants/theme';
import {usePlatformServices} from '../../platform/PlatformContext';
import {useAppSelector} from '../../store/hooks';
import {
  selectHasUpcomingNotification,
  selectPermission,
} from '../../store/notifications/selectors';
import {permissionRequested} from '../../store/notifications/slice';
import EmailRemindersRow from './EmailRemindersRow';

const NOTES = {
  undetermined: {
    icon: BellRing,
    title: 'Get reminders on this phone',
    message: 'Allow notifications, and Hallday will tell you when one is due.',
    actionLabel: 'Allow notifications',
  },
  denied: {
    icon: BellOff,
    title: 'Notifications are off',
    message:
      'Your reminders are saved, but this phone won’t tell you when they’re due.',
    actionLabel: 'Open phone settings',
  },
  inexact: {
    icon: Clock,
    title: 'Reminders may arrive late',
    message: 'Allow “Alarms and reminders” for Hallday to get them on time.',
    actionLabel: 'Open phone settings',
  },
};

/** Renders nothing while notifications arrive on time, or before they are needed. */
const NotificationNote = () => {
  const dispatch = useDispatch();
  const {notifier} = usePlatformServices();
  const permission = useAppSelector(selectPermission);
  const hasUpcoming = useAppSelector(selectHasUpcomingNotification);

  if (
    permission === null ||
    permission === 'granted' ||
    (permission !== 'denied' && !hasUpcoming)
  ) {
    return null;
  }
  const {icon, title, message, actionLabel} = NOTES[permission];
  return (
    <RowGroup>
      <View style={styles.note}>
        <ListRow
          title={title}
          subtitle={message}
          leading={<IconTile icon={icon} tone="warning" />}
        />
        <Button
          label={actionLabel}
          variant="secondary"
          onPress={() =>
            permission === 'undetermined'
              ? dispatch(permissionRequested())
              : notifier.openSettings()
          }
        />
      </View>
      {permission === 'denied' && <EmailRemindersRow />}
    </RowGroup>
  );
};

export default NotificationNote;

const styles = StyleSheet.create({
  note: {gap: SPACING.xs, paddingTop: SPACING.xs, paddingBottom: SPACING.lg},
});
