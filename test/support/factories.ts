import {v4 as generateUuid} from 'uuid';
import type {DeviceLocale} from '../../src/domain/locale';
import type {
  Block,
  Booking,
  Member,
  Space,
  Workspace,
} from '../../src/domain/types';

/** A Saturday. The default workspace is in UTC, so its wall times equal these instants. */
export const NOW = '2027-06-12T13:20:00Z';
export const USER_ID = 'user-1';
export const USER_EMAIL = 'jo@example.com';
export const MEMBER_ID = 'member-1';
export const WORKSPACE_ID = 'workspace-1';
export const MAIN_SPACE_ID = 'space-main';
export const GARDEN_SPACE_ID = 'space-garden';

export const UK_LOCALE: DeviceLocale = {
  languageTag: 'en-GB',
  countryCode: 'GB',
  timeZone: 'Europe/London',
  currency: 'GBP',
  uses24HourClock: true,
  decimalSeparator: '.',
  groupingSeparator: ',',
};

export const buildTimes = (
  startTime: string,
  endTime: string,
  date = '2027-06-12',
) => ({
  start: `${date}T${startTime}:00Z`,
  end: `${date}T${endTime}:00Z`,
});

export const buildSyncedRow = () => ({
  id: generateUuid(),
  workspaceId: WORKSPACE_ID,
  revision: 1,
});

export const buildWorkspace = (
  overrides: Partial<Workspace> = {},
): Workspace => ({
  id: WORKSPACE_ID,
  name: 'Sunny Hall',
  timeZone: 'UTC',
  currency: 'GBP',
  openingTime: '08:00',
  closingTime: '24:00',
  ownerId: USER_ID,
  createdAt: NOW,
  revision: 1,
  ...overrides,
});

export const buildMember = (overrides: Partial<Member> = {}): Member => ({
  ...buildSyncedRow(),
  userId: generateUuid(),
  displayName: 'Dana Kim',
  email: 'dana@example.com',
  role: 'staff',
  canBook: false,
  canEditPayments: false,
  status: 'active',
  ...overrides,
});

export const buildSpace = (overrides: Partial<Space> = {}): Space => ({
  ...buildSyncedRow(),
  name: 'Main',
  capacity: null,
  color: '#5B4BD6',
  archived: false,
  setupMinutes: 0,
  cleanupMinutes: 0,
  sortIndex: 0,
  ...overrides,
});

export const buildBooking = (overrides: Partial<Booking> = {}): Booking => ({
  ...buildSyncedRow(),
  ...buildTimes('14:00', '16:00'),
  spaceId: MAIN_SPACE_ID,
  setupMinutes: 0,
  cleanupMinutes: 0,
  seriesId: null,
  clientName: 'Priya Nair',
  clientPhone: null,
  clientEmail: null,
  guestCount: 30,
  eventTypeId: null,
  notes: '',
  status: 'pending',
  paymentStatus: 'unpaid',
  totalPrice: null,
  depositAmount: null,
  depositPaidAt: null,
  paidAmount: null,
  createdBy: MEMBER_ID,
  createdAt: NOW,
  updatedAt: NOW,
  version: 1,
  assignments: [],
  ...overrides,
});

export const buildBlock = (overrides: Partial<Block> = {}): Block => ({
  ...buildSyncedRow(),
  ...buildTimes('14:00', '16:00'),
  groupId: generateUuid(),
  spaceId: null,
  reason: 'Floor polishing',
  createdBy: MEMBER_ID,
  ...overrides,
});
