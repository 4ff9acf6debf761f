import {useMemo} from 'react';
import type {HistoryContext} from '../domain/history';
import {selectCache, selectTimeZone} from '../store/cache/selectors';
import {useAppSelector} from '../store/hooks';
import {useFormatter} from './useFormatter';

/** The second argument of `describeHistoryEntry`, for the active workspace. */
export const useHistoryContext = (): HistoryContext => {
  const formatter = useFormatter();
  const timeZone = useAppSelector(selectTimeZone);
  const spacesById = useAppSelector(state => selectCache(state).spaces);
  const eventTypesById = useAppSelector(state => selectCache(state).eventTypes);
  return useMemo(
    () => ({...formatter, timeZone, spacesById, eventTypesById}),
    [formatter, timeZone, spacesById, eventTypesById],
  );
};
