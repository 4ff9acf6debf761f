import {useWatch} from 'react-hook-form';
import {View} from 'react-native';
import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
import ChipGroup from '../../components/ChipGroup';
import {
  findAlternativeSlots,
  getAlternativeSearchInterval,
} from '../../domain/alternativeSlots';
import type {Slot} from '../../domain/conflicts';
import {toWallRange} from '../../domain/time/wallRanges';
import {toWallTime} from '../../domain/time/zonedTime';
import {useFormatter} from '../../hooks/useFormatter';
import {useSchedule} from '../../hooks/useSchedule';
import {useWorkspace} from '../../hooks/useWorkspace';
import {selectNow} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';
import type {BookingForm} from './bookingFormSchema';
import type {SlotCheck} from './useSlotCheck';

type SlotSuggestionsProps = {form: BookingForm; slotCheck: SlotCheck};

const SlotSuggestions = ({
  form: {control, setValue},
  slotCheck: {slot: requestedSlot, spaces, omitReplaced},
}: SlotSuggestionsProps) => {
  const {formatTimeRange, formatDateTimeRange} = useFormatter();
  const {workspace} = useWorkspace();
  const {timeZone} = workspace;
  const now = useAppSelector(selectNow);
  const guestCount = Number(useWatch({control, name: 'guestCount'})) || 0;
  const {schedule, status} = useSchedule(
    getAlternativeSearchInterval(requestedSlot, timeZone),
  );
  if (status !== 'loaded') {
    return null;
  }
  const slots = findAlternativeSlots(
    {requestedSlot, guestCount, spaces, workspace, now},
    omitReplaced(schedule),
  );

  const renderTimeChip = (slot: Slot) => {
    const times = toWallRange(slot, timeZone);
    const isSameDate =
      times.start.date === toWallTime(requestedSlot.start, timeZone).date;
    return (
      <Chip
        key={slot.start}
        label={isSameDate ? formatTimeRange(slot) : formatDateTimeRange(slot)}
        onPress={() => setValue('times', times, {shouldDirty: true})}
      />
    );
  };

  const renderSpaceChip = ({spaceId}: Slot) => {
    const space = spaces.find(({id}) => id === spaceId);
    return (
      <Chip
        key={spaceId}
        label={`${space?.name}, same time`}
        dotColor={space?.color}
        onPress={() => setValue('spaceId', spaceId, {shouldDirty: true})}
      />
    );
  };

  return slots.length === 0 ? (
    <AppText variant="detail">
      Nothing this long is free within opening hours, a week either way.
    </AppText>
  ) : (
    <View>
      <AppText variant="label">Free instead</AppText>
      <ChipGroup>
        {slots.map(slot =>
          slot.spaceId === requestedSlot.spaceId
            ? renderTimeChip(slot)
            : renderSpaceChip(slot),
        )}
      </ChipGroup>
    </View>
  );
};

export default SlotSuggestions;
