import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import FloatingButton from '../../components/FloatingButton';
import {SPACING} from '../../constants/theme';
import type {CalendarPosition} from '../../domain/calendar/periods';
import {canCreateBooking} from '../../domain/permissions';
import {useWorkspace} from '../../hooks/useWorkspace';
import type {TabParamList} from '../../navigation/types';
import {selectToday} from '../../store/cache/selectors';
import {selectIsOffline} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';
import BlockDetailSheet from '../BlockTime/BlockDetailSheet';
import BlockTimeSheet from '../BlockTime/BlockTimeSheet';
import QuickBookingSheet from '../BookingForm/QuickBookingSheet';
import OfflineBanner from '../Common/OfflineBanner';
import CalendarHeader from './CalendarHeader';
import GoToDateSheet from './GoToDateSheet';
import PeriodView from './PeriodView';
import type {CalendarSheet} from './types';

type CalendarScreenProps = BottomTabScreenProps<TabParamList, 'Calendar'>;

const CalendarScreen = ({route: {params}}: CalendarScreenProps) => {
  const {member} = useWorkspace();
  const today = useAppSelector(selectToday);
  const isOffline = useAppSelector(selectIsOffline);
  const [position, setPosition] = useState<CalendarPosition>({
    view: 'month',
    date: today,
  });
  const [sheet, setSheet] = useState<CalendarSheet | null>(null);
  const closeSheet = (): void => setSheet(null);

  useEffect(() => {
    if (params) {
      setPosition(({view}) => ({view, date: params.date}));
    }
  }, [params]);

  return (
    <>
      <CalendarHeader
        position={position}
        onPositionChange={setPosition}
        onOpenSheet={setSheet}
      />
      <OfflineBanner style={styles.banner} />
      <PeriodView
        position={position}
        onPositionChange={setPosition}
        onOpenSheet={setSheet}
      />
      {canCreateBooking(member) && (
        <FloatingButton
          label="Quick Booking"
          isDisabled={isOffline}
          onPress={() =>
            setSheet({name: 'quickBooking', prefill: {date: position.date}})
          }
        />
      )}
      {sheet?.name === 'goToDate' && (
        <GoToDateSheet
          position={position}
          onPositionChange={setPosition}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'quickBooking' && (
        <QuickBookingSheet prefill={sheet.prefill} onClose={closeSheet} />
      )}
      {sheet?.name === 'blockTime' && (
        <BlockTimeSheet date={position.date} onClose={closeSheet} />
      )}
      {sheet?.name === 'blockDetail' && (
        <BlockDetailSheet
          block={sheet.block}
          date={sheet.date}
          onClose={closeSheet}
        />
      )}
    </>
  );
};

export default CalendarScreen;

const styles = StyleSheet.create({
  banner: {marginHorizontal: SPACING.lg, marginTop: SPACING.sm},
});
