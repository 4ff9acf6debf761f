import groupBy from 'lodash/groupBy';
import type {ClientResponse} from '../../../src/api/schema';
import {foldText} from '../../../src/domain/text';
import {defineWorkspaceRoute} from '../routing';

export const CLIENT_SUGGESTION_ROUTE = defineWorkspaceRoute(
  'GET /clients',
  ({workspace, query}): ClientResponse[] => {
    const latestFirst = [...workspace.tables.bookings].reverse();
    return Object.entries(
      groupBy(latestFirst, booking => foldText(booking.clientName)),
    )
      .filter(([foldedName]) => foldedName.includes(foldText(query.query)))
      .map(([, bookings]) => ({
        clientName: bookings[0].clientName,
        clientPhone:
          bookings.map(item => item.clientPhone).find(Boolean) ?? null,
        clientEmail:
          bookings.map(item => item.clientEmail).find(Boolean) ?? null,
        bookingCount: bookings.length,
      }));
  },
);
