import {foldText} from './text';
import type {Worker} from './types';

export const filterWorkers = (workers: Worker[], query: string): Worker[] => {
  const foldedQuery = foldText(query.trim());
  return foldedQuery === ''
    ? workers
    : workers.filter(({name, roleLabel}) =>
        foldText(`${name} ${roleLabel}`).includes(foldedQuery),
      );
};
