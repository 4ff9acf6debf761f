import {ACCOUNT_ROUTES} from './accounts';
import {BLOCK_ROUTES} from './blocks';
import {BOOKING_ROUTES} from './bookings';
import {SYNC_ROUTES} from './sync';
import {WORKSPACE_ROUTES} from './workspaces';

export const ROUTES = [
  ...ACCOUNT_ROUTES,
  ...BLOCK_ROUTES,
  ...BOOKING_ROUTES,
  ...SYNC_ROUTES,
  ...WORKSPACE_ROUTES,
];
