import * as searchApi from '../../api/search';
import type {BookingQuery} from '../../domain/search';
import type {Booking} from '../../domain/types';
import type {Saga} from '../effects';
import {loadPages, type PagedItems} from '../paging';
import {callWorkspaceApi} from '../requests';

export function* searchBookings(
  itemCount: number,
  {kind, text}: BookingQuery,
): Saga<PagedItems<Booking>> {
  return yield* loadPages<Booking>(itemCount, (limit, {length: offset}) =>
    kind === 'client'
      ? callWorkspaceApi(searchApi.listClientBookings, {
          clientName: text,
          limit,
          offset,
        })
      : callWorkspaceApi(searchApi.searchBookings, {
          query: text,
          limit,
          offset,
        }),
  );
}
