import {StackActions, useNavigation} from '@react-navigation/native';

/** Always pushes: on another booking's detail, `navigate` would replace that booking. */
export const useOpenBooking = (): ((bookingId: string) => void) => {
  const navigation = useNavigation();
  return bookingId =>
    navigation.dispatch(StackActions.push('BookingDetail', {bookingId}));
};
