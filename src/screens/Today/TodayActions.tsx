import {useNavigation} from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/Button';
import DisabledReason from '../../components/DisabledReason';
import {SPACING} from '../../constants/theme';
import {canCreateBooking} from '../../domain/permissions';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {useWorkspace} from '../../hooks/useWorkspace';
import {selectToday} from '../../store/cache/selectors';
import {selectIsOffline} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';

type TodayActionsProps = {onQuickBooking: () => void};

const TodayActions = ({onQuickBooking}: TodayActionsProps) => {
  const navigation = useNavigation();
  const canBook = canCreateBooking(useWorkspace().member);
  const today = useAppSelector(selectToday);
  const {isCompact} = useLayoutSize();
  const isOffline = useAppSelector(selectIsOffline);
  return (
    <View style={styles.container}>
      <View style={styles.buttons}>
        {canBook && (
          <Button
            label="Quick Booking"
            icon={Plus}
            onPress={onQuickBooking}
            isDisabled={isOffline}
            style={styles.button}
          />
        )}
        <Button
          label="Calendar"
          icon={isCompact ? undefined : CalendarDays}
          variant="secondary"
          onPress={() =>
            navigation.navigate('Tabs', {
              screen: 'Calendar',
              params: {date: today},
            })
          }
          style={styles.button}
        />
      </View>
      {canBook && isOffline && (
        <DisabledReason text="Booking needs a connection." />
      )}
    </View>
  );
};

export default TodayActions;

const styles = StyleSheet.create({
  container: {gap: SPACING.sm},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md},
  button: {flexGrow: 1},
});
