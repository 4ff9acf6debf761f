import memoize from 'lodash/memoize';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {View} from 'react-native';
import OptionSheet, {
  type SelectOption,
} from '../../components/fields/OptionSheet';
import PickerField from '../../components/fields/PickerField';
import {isActiveBooking} from '../../domain/conflicts';
import {joinDetails} from '../../domain/text';
import {toWallTime} from '../../domain/time/zonedTime';
import {useFormatter, type Formatter} from '../../hooks/useFormatter';
import {listAllRows} from '../../store/cache/monthBuckets';
import {
  selectBookingBuckets,
  selectBookingById,
  selectSpaceById,
  selectTimeZone,
} from '../../store/cache/selectors';
import {selectNow} from '../../store/device/selectors';
import {useAppSelector, useAppStore} from '../../store/hooks';
import type {RootState} from '../../store/rootReducer';

const LABEL = 'Booking';
const NO_BOOKING_OPTION = {value: '', label: 'No booking'};

/** Unfinished bookings from the next one on, then finished ones from the latest back. */
const listBookingOptions = (
  state: RootState,
  {formatRelativeDate, formatLocalTime}: Formatter,
): SelectOption[] => {
  const formatDateOnce = memoize(formatRelativeDate);
  const [unfinished, finished] = partition(
    sortBy(
      listAllRows(selectBookingBuckets(state)).filter(isActiveBooking),
      'start',
    ),
    booking => Date.parse(booking.end) > selectNow(state),
  );
  return [...unfinished, ...finished.reverse()].map(
    ({id, clientName, start, spaceId}) => {
      const {date, time} = toWallTime(Date.parse(start), selectTimeZone(state));
      return {
        value: id,
        label: clientName,
        description: joinDetails(
          `${formatDateOnce(date)}, ${formatLocalTime(time)}`,
          selectSpaceById(state, spaceId)?.name,
        ),
      };
    },
  );
};

type BookingLinkFieldProps = {
  bookingId: string | null;
  onChange: (bookingId: string | null) => void;
};

const BookingLinkField = ({bookingId, onChange}: BookingLinkFieldProps) => {
  const store = useAppStore();
  const formatter = useFormatter();
  // Built when the picker opens, since the cache may hold thousands of bookings.
  const [options, setOptions] = useState<SelectOption[] | null>(null);
  const booking = useAppSelector(state =>
    bookingId === null ? undefined : selectBookingById(state, bookingId),
  );
  // A linked booking may lie in a month that is not cached.
  const fallbackText =
    bookingId === null ? NO_BOOKING_OPTION.label : 'Linked booking';

  return (
    <View>
      <PickerField
        label={LABEL}
        valueText={
          booking
            ? joinDetails(
                booking.clientName,
                formatter.formatDateTime(Date.parse(booking.start)),
              )
            : fallbackText
        }
        icon={ChevronDown}
        onPress={() =>
          setOptions([
            NO_BOOKING_OPTION,
            ...listBookingOptions(store.getState(), formatter),
          ])
        }
      />
      {options && (
        <OptionSheet
          label={LABEL}
          options={options}
          value={bookingId ?? NO_BOOKING_OPTION.value}
          onChange={value => onChange(value || null)}
          onClose={() => setOptions(null)}
        />
      )}
    </View>
  );
};

export default BookingLinkField;
