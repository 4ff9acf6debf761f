import {useRef, useState} from 'react';
import {v4 as generateUuid} from 'uuid';
import type {Booking} from '../../domain/types';
import {useOperation} from '../../hooks/useOperation';
import type {Result} from '../../store/requests';
import {
  createBookings,
  type CreationRequest,
} from '../../store/series/operations';

export type BookingCreation = {
  /** The id of the booking or the series. Every attempt uses it, so a retry makes no duplicate. */
  id: string;
  save: (request: CreationRequest) => Promise<Result<Booking[]>>;
  isRunning: boolean;
};

export const useBookingCreation = (): BookingCreation => {
  const operation = useOperation(createBookings);
  const [id] = useState(() => generateUuid());
  const unconfirmedRequests = useRef<CreationRequest[]>([]);

  const save: BookingCreation['save'] = async fields => {
    const request = {...fields, id};
    const result = await operation.run(request, unconfirmedRequests.current);
    // Only a 4xx status proves that nothing was saved.
    if (!result.ok && (result.error.status ?? Infinity) >= 500) {
      unconfirmedRequests.current.push(request);
    }
    return result;
  };

  return {id, save, isRunning: operation.isRunning};
};
