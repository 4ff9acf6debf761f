import type {ReactNode} from 'react';
import MarqueeIllustration from '../../assets/MarqueeIllustration';
import EmptyState from '../../components/EmptyState';
import {toWallTime} from '../../domain/time/zonedTime';
import type {Booking} from '../../domain/types';
import {useFormatter} from '../../hooks/useFormatter';
import {
  selectFirstBookingAfterToday,
  selectSpaceById,
  selectTimeZone,
} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';
import ImportOffer from '../Import/ImportOffer';

type EmptyTodayProps = {children: ReactNode};

const EmptyToday = ({children}: EmptyTodayProps) => {
  const {formatRelativeDate, formatLocalTime} = useFormatter();
  const timeZone = useAppSelector(selectTimeZone);
  const nextBooking = useAppSelector(selectFirstBookingAfterToday);
  const space = useAppSelector(
    state => nextBooking && selectSpaceById(state, nextBooking.spaceId),
  );

  const describeNextBooking = ({clientName, start}: Booking): string => {
    const {date, time} = toWallTime(Date.parse(start), timeZone);
    const dateText = formatRelativeDate(date).replace('Tomorrow', 'tomorrow');
    return `Next up: ${clientName}, ${dateText} at ${formatLocalTime(time)} in ${space?.name}.`;
  };

  return (
    <>
      <EmptyState
        illustration={<MarqueeIllustration />}
        title="No events today"
        message={
          nextBooking
            ? describeNextBooking(nextBooking)
            : 'Bookings for today will show here.'
        }>
        {children}
      </EmptyState>
      <ImportOffer />
    </>
  );
};

export default EmptyToday;
