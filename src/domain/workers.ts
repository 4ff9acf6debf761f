import {formatPhoneNumber} from './phoneNumbers';
import {foldText, joinDetails} from './text';
import type {Worker} from './types';

const NO_BREAK_SPACE = '\u00A0';

export const describeWorker = ({roleLabel, phone}: Worker): string =>
  joinDetails(
    roleLabel,
    phone && formatPhoneNumber(phone).replaceAll(' ', NO_BREAK_SPACE),
  );

export const filterWorkers = (workers: Worker[], query: string): Worker[] => {
  const foldedQuery = foldText(query.trim());
  return foldedQuery === ''
    ? workers
    : workers.filter(({name, roleLabel}) =>
        foldText(`${name} ${roleLabel}`).includes(foldedQuery),
      );
};
