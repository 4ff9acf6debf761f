import orderBy from 'lodash/orderBy';
import {getDueAmount} from '../../../src/domain/balance';
import {defineWorkspaceRoute} from '../routing';

export const BALANCE_ROUTES = [
  defineWorkspaceRoute('GET /due-balances', ({workspace, query}) =>
    orderBy(workspace.tables.bookings, 'start', 'desc')
      .filter(
        booking =>
          booking.start < query.before && getDueAmount(booking) !== null,
      )
      .slice(0, Number(query.limit)),
  ),
];
