import {useState} from 'react';
import {buildAgenda, type AgendaRow} from '../../domain/calendar/monthSummary';
import type {Period} from '../../domain/calendar/periods';
import {areOverlapping, parseInterval} from '../../domain/time/intervals';
import type {LocalDate} from '../../domain/time/localDates';
import {getDateRangeInterval} from '../../domain/time/zonedTime';
import type {Booking} from '../../domain/types';
import {selectTimeZone, selectToday} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';

type Agenda = {
  rows: AgendaRow[];
  listedCount: number;
  /** The bookings before today that can be folded away. */
  earlierCount: number;
  isFolded: boolean;
  toggleEarlier: () => void;
};

/** The month's bookings. The current month starts at today while it has bookings to come. */
export const useAgenda = (
  bookings: Booking[],
  {firstDate, lastDate}: Period,
): Agenda => {
  const timeZone = useAppSelector(selectTimeZone);
  const today = useAppSelector(selectToday);
  const [areEarlierShown, setAreEarlierShown] = useState(false);

  const listBookingsFrom = (date: LocalDate): Booking[] => {
    const interval = getDateRangeInterval(date, lastDate, timeZone);
    return bookings.filter(booking =>
      areOverlapping(parseInterval(booking), interval),
    );
  };

  const monthBookings = listBookingsFrom(firstDate);
  const isCurrentMonth = firstDate <= today && today <= lastDate;
  const upcomingBookings = isCurrentMonth ? listBookingsFrom(today) : [];
  const earlierCount =
    upcomingBookings.length > 0
      ? monthBookings.length - upcomingBookings.length
      : 0;
  const isFolded = earlierCount > 0 && !areEarlierShown;
  const listedBookings = isFolded ? upcomingBookings : monthBookings;
  return {
    rows: buildAgenda(listedBookings, isFolded ? today : firstDate, timeZone),
    listedCount: listedBookings.length,
    earlierCount,
    isFolded,
    toggleEarlier: () => setAreEarlierShown(!areEarlierShown),
  };
};
