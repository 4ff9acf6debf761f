import type {
  Block,
  Booking,
  Member,
  Space,
  Workspace,
} from '../../src/domain/types';
import {FakeServer} from '../fakeServer/FakeServer';
import {FakeWorkspace} from '../fakeServer/FakeWorkspace';
import {
  GARDEN_SPACE_ID,
  MAIN_SPACE_ID,
  MEMBER_ID,
  USER_EMAIL,
  USER_ID,
  buildMember,
  buildSpace,
  buildSyncedRow,
  buildWorkspace,
} from './factories';
import {FakeDevice} from './FakeDevice';

const TOKEN = 'token-1';

export type VenueOptions = {
  workspace?: Partial<Workspace>;
  /** The signed-in user's membership; by default, the owner's. */
  member?: Partial<Member>;
  spaces?: Space[];
  bookings?: Booking[];
  blocks?: Block[];
};

/** A fake server with one workspace, and a device on which one of its members is signed in. */
export const createVenue = (options: VenueOptions = {}) => {
  const account = {
    id: USER_ID,
    email: USER_EMAIL,
    displayName: 'Jo Osei',
    emailReminders: false,
  };
  const {displayName, email} = account;
  const workspace = new FakeWorkspace(buildWorkspace(options.workspace));
  workspace.tables = {
    members: [
      buildMember({
        id: MEMBER_ID,
        userId: USER_ID,
        displayName,
        email,
        role: 'owner',
        ...options.member,
      }),
    ],
    spaces: options.spaces ?? [
      buildSpace({id: MAIN_SPACE_ID, name: 'Main', capacity: 100}),
      buildSpace({
        id: GARDEN_SPACE_ID,
        name: 'Garden',
        color: '#0B7D6E',
        sortIndex: 1,
      }),
    ],
    eventTypes: [{...buildSyncedRow(), name: 'Birthday'}],
    workers: [],
    bookings: options.bookings ?? [],
    blocks: options.blocks ?? [],
  };

  const server = new FakeServer();
  server.database.accounts.push(account);
  server.database.accountsByToken.set(TOKEN, account);
  server.database.workspaces.push(workspace);

  const device = new FakeDevice(server);
  device.storage.values.session = JSON.stringify({
    token: TOKEN,
    user: server.database.getProfile(account),
    workspaceId: workspace.details.id,
  });
  return {server, workspace, device};
};
