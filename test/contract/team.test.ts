import {
  createAccount,
  createTestMember,
  createTestVenue,
} from '../../dev/apiFixtures';
import {
  createInvite,
  listInvites,
  redeemInvite,
  revokeInvite,
} from '../../src/api/invites';
import {
  removeMember,
  transferOwnership,
  updateMember,
} from '../../src/api/members';
import {getSnapshot} from '../../src/api/sync';
import {deleteAccount, getProfile} from '../../src/api/users';
import {describeContract} from './support/describeContract';

describeContract(connection => {
  const createTeam = async () => {
    const venue = await createTestVenue(connection);
    return {
      ...venue,
      manager: await createTestMember(connection, venue, 'manager'),
    };
  };

  const createVenueWithInvite = async () => {
    const venue = await createTestVenue(connection);
    const {code} = await createInvite(venue.client, venue.workspaceId, 'staff');
    return {...venue, code};
  };

  const joinWithNewAccount = async (code: string) =>
    redeemInvite((await createAccount(connection)).client, {code});

  test('invited staff start with both permissions off', async () => {
    const {code} = await createVenueWithInvite();

    expect(await joinWithNewAccount(code)).toMatchObject({
      role: 'staff',
      canBook: false,
      canEditPayments: false,
    });
  });

  test('a second use of a code is invite_used', async () => {
    const {code} = await createVenueWithInvite();
    await joinWithNewAccount(code);

    await expect(joinWithNewAccount(code)).rejects.toMatchObject({
      status: 410,
      code: 'invite_used',
    });
  });

  test('a revoked code is invite_not_found', async () => {
    const {client, workspaceId, code} = await createVenueWithInvite();
    await revokeInvite(client, workspaceId, code);

    await expect(joinWithNewAccount(code)).rejects.toMatchObject({
      status: 404,
      code: 'invite_not_found',
    });
  });

  test('an active member keeps their role and leaves the code open', async () => {
    const {client, workspaceId, code} = await createVenueWithInvite();

    const member = await redeemInvite(client, {code});

    expect(member.role).toBe('owner');
    expect(await listInvites(client, workspaceId)).toMatchObject([{code}]);
  });

  test('creating and revoking an invite each raise the revision', async () => {
    const {client, workspaceId} = await createTestVenue(connection);
    const {revision} = await getSnapshot(client, workspaceId);

    const {code} = await createInvite(client, workspaceId, 'staff');
    await revokeInvite(client, workspaceId, code);

    expect((await getSnapshot(client, workspaceId)).revision).toBe(
      revision + 2,
    );
  });

  test('a change of role resets the permissions that it omits', async () => {
    const {client, workspaceId, manager} = await createTeam();

    const member = await updateMember(client, workspaceId, manager.memberId, {
      role: 'staff',
      canBook: true,
    });

    expect(member).toMatchObject({canBook: true, canEditPayments: false});
  });

  test('a manager may not create an invite', async () => {
    const {workspaceId, manager} = await createTeam();

    await expect(
      createInvite(manager.client, workspaceId, 'staff'),
    ).rejects.toMatchObject({status: 403, code: 'forbidden'});
  });

  test('a removed member gets workspace_not_found', async () => {
    const {client, workspaceId, manager} = await createTeam();

    await removeMember(client, workspaceId, manager.memberId);

    await expect(
      getSnapshot(manager.client, workspaceId),
    ).rejects.toMatchObject({code: 'workspace_not_found'});
  });

  test('a transfer makes the former owner a manager', async () => {
    const {client, workspaceId, manager} = await createTeam();

    await transferOwnership(client, workspaceId, {memberId: manager.memberId});

    expect((await getProfile(client)).memberships).toMatchObject([
      {role: 'manager'},
    ]);
  });

  test('an owner with teammates cannot delete their account', async () => {
    const {client} = await createTeam();

    await expect(deleteAccount(client)).rejects.toMatchObject({
      status: 409,
      code: 'ownership_transfer_required',
    });
  });

  test('a deleted account’s token is unauthorized', async () => {
    const {manager} = await createTeam();

    await deleteAccount(manager.client);

    await expect(getProfile(manager.client)).rejects.toMatchObject({
      code: 'unauthorized',
    });
  });
});
