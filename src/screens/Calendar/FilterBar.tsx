import xor from 'lodash/xor';
import Check from 'lucide-react-native/icons/check';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import Chip from '../../components/Chip';
import IconButton from '../../components/IconButton';
import {SPACING} from '../../constants/theme';
import {STATUS_LABELS} from '../../domain/bookingLabels';
import {
  includeActiveBookings,
  listSelectedSpaceIds,
  type CalendarFilters,
} from '../../domain/calendar/filters';
import {ALL_SPACES_LABEL} from '../../domain/calendar/segmentLabels';
import {selectActiveSpaces} from '../../store/cache/selectors';
import {selectCalendarFilters} from '../../store/calendar/selectors';
import {filtersChanged} from '../../store/calendar/slice';
import {useAppSelector} from '../../store/hooks';
import ChipScroller from './ChipScroller';
import HiddenBookingsNotice from './HiddenBookingsNotice';

const STATUSES = ['confirmed', 'pending', 'cancelled'] as const;

type FilterBarProps = {
  hiddenBookingCount: number;
  /** Puts the status chips behind a button, where the grid needs their room. */
  isFoldable?: boolean;
};

const FilterBar = ({
  hiddenBookingCount,
  isFoldable = false,
}: FilterBarProps) => {
  const dispatch = useDispatch();
  const filters = useAppSelector(selectCalendarFilters);
  const spaces = useAppSelector(selectActiveSpaces);
  const [isUnfolded, setIsUnfolded] = useState(false);
  const areStatusesShown = !isFoldable || isUnfolded;
  const spaceIds = listSelectedSpaceIds(filters, spaces);
  const {statuses} = filters;

  const changeFilters = (changes: Partial<CalendarFilters>): void => {
    dispatch(filtersChanged({...filters, ...changes}));
  };

  return (
    <View style={styles.bar}>
      <View style={[styles.spaceRow, isFoldable && styles.foldableRow]}>
        <ChipScroller>
          <Chip
            role="checkbox"
            label={ALL_SPACES_LABEL}
            isSelected={spaceIds.length === 0}
            onPress={() => changeFilters({spaceIds: []})}
          />
          {spaces.map(({id, name, color}) => (
            <Chip
              key={id}
              role="checkbox"
              label={name}
              dotColor={color}
              isSelected={spaceIds.includes(id)}
              onPress={() => changeFilters({spaceIds: xor(spaceIds, [id])})}
            />
          ))}
        </ChipScroller>
        {isFoldable && (
          <IconButton
            icon={areStatusesShown ? ChevronUp : SlidersHorizontal}
            label={`${areStatusesShown ? 'Hide' : 'Show'} status filters`}
            variant="plain"
            onPress={() => setIsUnfolded(!isUnfolded)}
          />
        )}
      </View>
      {areStatusesShown && (
        <ChipScroller>
          {STATUSES.map(status => (
            <Chip
              key={status}
              role="checkbox"
              label={STATUS_LABELS[status]}
              icon={statuses.includes(status) ? Check : undefined}
              isSelected={statuses.includes(status)}
              onPress={() => changeFilters({statuses: xor(statuses, [status])})}
            />
          ))}
        </ChipScroller>
      )}
      {hiddenBookingCount > 0 && (
        <HiddenBookingsNotice
          bookingCount={hiddenBookingCount}
          onShowAll={() => changeFilters(includeActiveBookings(filters))}
        />
      )}
    </View>
  );
};

export default memo(FilterBar);

const styles = StyleSheet.create({
  bar: {paddingVertical: SPACING.xs},
  spaceRow: {flexDirection: 'row', alignItems: 'center'},
  foldableRow: {paddingRight: SPACING.sm},
});
