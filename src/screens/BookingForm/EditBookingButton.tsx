import Pencil from 'lucide-react-native/icons/pencil';
import {useState} from 'react';
import IconButton from '../../components/IconButton';
import {canEditBooking} from '../../domain/permissions';
import type {Booking} from '../../domain/types';
import {useWorkspace} from '../../hooks/useWorkspace';
import {selectIsOffline} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';
import EditBookingSheet from './EditBookingSheet';

type EditBookingButtonProps = {booking: Booking};

const EditBookingButton = ({booking}: EditBookingButtonProps) => {
  const {member} = useWorkspace();
  const isOffline = useAppSelector(selectIsOffline);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {canEditBooking(member, booking) && (
        <IconButton
          icon={Pencil}
          label="Edit booking"
          isDisabled={isOffline}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <EditBookingSheet
          booking={booking}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

export default EditBookingButton;
