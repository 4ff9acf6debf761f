import {formatPhoneNumber} from './phoneNumbers';
import {foldText} from './text';
import type {Worker} from './types';

export const describeWorker = ({roleLabel, phone}: Worker): string =>
  [roleLabel, phone && formatPhoneNumber(phone)].filter(Boolean).join('\n');

export const filterWorkers = (workers: Worker[], query: string): Worker[] => {
  const foldedQuery = foldText(query.trim());
  return foldedQuery === ''
    ? workers
    : workers.filter(({name, roleLabel}) =>
        foldText(`${name} ${roleLabel}`).includes(foldedQuery),
      );
};
