import {useState} from 'react';
import type {Saga} from '../store/effects';
import type {PagedItems} from '../store/paging';
import {useRemoteData} from './useRemoteData';

export const FIRST_PAGE_SIZE = 50;

export type PagedData<Item> = {
  /** Undefined until the first response for the current arguments. */
  items: Item[] | undefined;
  hasMore: boolean;
  hasFailed: boolean;
  loadMore: () => void;
  reload: () => void;
};

/**
 * `useRemoteData` for a paged route. `loadMore` reads twice as many items from the start, so that
 * the whole list stays current and the total cost stays linear.
 */
export const usePagedData = <Args extends unknown[], Item>(
  saga: (itemCount: number, ...args: Args) => Saga<PagedItems<Item>>,
  ...args: Args
): PagedData<Item> => {
  const argsKey = JSON.stringify(args);
  const [request, setRequest] = useState({argsKey, itemCount: FIRST_PAGE_SIZE});
  const itemCount =
    request.argsKey === argsKey ? request.itemCount : FIRST_PAGE_SIZE;
  const {data, error, reload} = useRemoteData(
    (...sagaArgs: Args) => saga(itemCount, ...sagaArgs),
    ...args,
  );

  const loadMore = (): void => {
    if (data?.hasMore && data.items.length * 2 > itemCount) {
      setRequest({argsKey, itemCount: data.items.length * 2});
      reload();
    }
  };

  return {
    items: data?.items,
    hasMore: data?.hasMore ?? false,
    hasFailed: error !== undefined,
    loadMore,
    reload,
  };
};
