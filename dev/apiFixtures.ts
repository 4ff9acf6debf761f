/** Arranges accounts and workspaces through the API, for the contract and end-to-end tests. */
import type {AxiosAdapter} from 'axios';
import {randomInt, randomUUID} from 'node:crypto';
import {verifyCode} from '../src/api/auth';
import {createBooking} from '../src/api/bookings';
import {createApiClient, type ApiClient} from '../src/api/client';
import {createInvite, redeemInvite} from '../src/api/invites';
import type {
  BookingCreate,
  BookingResponse,
  WorkspaceCreate,
} from '../src/api/schema';
import {getSnapshot} from '../src/api/sync';
import {updateProfile} from '../src/api/users';
import {createWorkspace} from '../src/api/workspaces';
import type {AssignableRole} from '../src/domain/roles';
import {DEV_CODE} from './testLogins';

export type Connection = {apiUrl: string; httpAdapter?: AxiosAdapter};
export type TestAccount = {client: ApiClient; token: string};
export type TestVenue = TestAccount & {workspaceId: string; spaceIds: string[]};
type TestMember = TestAccount & {memberId: string};

export const signInThroughApi = async (
  connection: Connection,
  email: string,
): Promise<TestAccount> => {
  const anonymousClient = createApiClient({...connection, token: null});
  // Each test user stands for another phone, so they do not share one address's rate limit.
  const headers = {
    'X-Forwarded-For': `127.1.${randomInt(256)}.${randomInt(256)}`,
  };
  await anonymousClient.post('/auth/code', {email}, {headers});
  const {token} = await verifyCode(anonymousClient, {email, code: DEV_CODE});
  return {token, client: createApiClient({...connection, token})};
};

export const generateEmail = (): string =>
  `${randomUUID().slice(0, 8)}@example.com`;

export const createAccount = async (
  connection: Connection,
  displayName = 'Jo Osei',
): Promise<TestAccount> => {
  const account = await signInThroughApi(connection, generateEmail());
  await updateProfile(account.client, {displayName});
  return account;
};

/** A new owner with a UTC workspace that has the spaces Main and Garden. */
export const createTestVenue = async (
  connection: Connection,
  overrides: Partial<WorkspaceCreate> = {},
): Promise<TestVenue> => {
  const account = await createAccount(connection);
  const {id: workspaceId} = await createWorkspace(account.client, {
    name: 'Sunny Hall',
    timeZone: 'UTC',
    currency: 'GBP',
    spaces: [{name: 'Main', capacity: 100}, {name: 'Garden'}],
    ...overrides,
  });
  const {spaces} = await getSnapshot(account.client, workspaceId);
  const spaceIds = spaces
    .sort((first, second) => first.sortIndex - second.sortIndex)
    .map(space => space.id);
  return {...account, workspaceId, spaceIds};
};

/** A new account that joins `venue` with an invite from its owner. */
export const createTestMember = async (
  connection: Connection,
  venue: TestVenue,
  role: AssignableRole = 'staff',
  displayName = 'Dana Kim',
): Promise<TestMember> => {
  const account = await createAccount(connection, displayName);
  const {code} = await createInvite(venue.client, venue.workspaceId, role);
  const {id: memberId} = await redeemInvite(account.client, {code});
  return {...account, memberId};
};

/** By default, 14:00 to 16:00 UTC on 12 June 2027 in the first space. */
export const createTestBooking = (
  {client, workspaceId, spaceIds}: TestVenue,
  overrides: Partial<BookingCreate> = {},
): Promise<BookingResponse> =>
  createBooking(client, workspaceId, {
    spaceId: spaceIds[0],
    start: '2027-06-12T14:00:00Z',
    end: '2027-06-12T16:00:00Z',
    clientName: 'Priya Nair',
    guestCount: 30,
    ...overrides,
  });
