import {ACCOUNT_ROUTES} from './accounts';
import {BALANCE_ROUTES} from './balances';
import {BLOCK_ROUTES} from './blocks';
import {BOOKING_ROUTES} from './bookings';
import {BOOKING_TRANSITION_ROUTES} from './bookingTransitions';
import {CLIENT_SUGGESTION_ROUTE} from './clientSuggestions';
import {FILE_ROUTES} from './files';
import {INVITE_ROUTES} from './invites';
import {MEMBER_ROUTES} from './members';
import {REMINDER_ROUTES} from './reminders';
import {SETTINGS_ROUTES} from './settings';
import {SYNC_ROUTES} from './sync';
import {WORKER_ROUTES} from './workers';
import {WORKSPACE_ROUTES} from './workspaces';

export const ROUTES = [
  ...ACCOUNT_ROUTES,
  ...BALANCE_ROUTES,
  ...BLOCK_ROUTES,
  ...BOOKING_ROUTES,
  ...BOOKING_TRANSITION_ROUTES,
  CLIENT_SUGGESTION_ROUTE,
  ...FILE_ROUTES,
  ...INVITE_ROUTES,
  ...MEMBER_ROUTES,
  ...REMINDER_ROUTES,
  ...SETTINGS_ROUTES,
  ...SYNC_ROUTES,
  ...WORKER_ROUTES,
  ...WORKSPACE_ROUTES,
];
