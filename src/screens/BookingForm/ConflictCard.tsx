import {useState, type ReactNode} from 'react';
import {Keyboard} from 'react-native';
import Notice from '../../components/Notice';
import RowGroup from '../../components/RowGroup';
import type {Booking, Conflict} from '../../domain/types';
import ConflictRow from '../Common/ConflictRow';
import BookingPreviewSheet from './BookingPreviewSheet';

type ConflictCardProps = {
  conflict: Conflict;
  title: string;
  children?: ReactNode;
};

const ConflictCard = ({conflict, title, children}: ConflictCardProps) => {
  const [previewedBooking, setPreviewedBooking] = useState<Booking | null>(
    null,
  );

  const openPreview = (booking: Booking): void => {
    Keyboard.dismiss();
    setPreviewedBooking(booking);
  };

  return (
    <Notice tone="danger" text={title}>
      <RowGroup>
        <ConflictRow
          conflict={conflict}
          onPress={
            conflict.kind === 'booking'
              ? () => openPreview(conflict.item)
              : undefined
          }
        />
      </RowGroup>
      {previewedBooking && (
        <BookingPreviewSheet
          booking={previewedBooking}
          onClose={() => setPreviewedBooking(null)}
        />
      )}
      {children}
    </Notice>
  );
};

export default ConflictCard;
