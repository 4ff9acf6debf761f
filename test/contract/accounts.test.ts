import {
  createAccount,
  createTestVenue,
  generateEmail,
} from '../../dev/apiFixtures';
import {revokeToken, verifyCode} from '../../src/api/auth';
import {createApiClient} from '../../src/api/client';
import {getProfile} from '../../src/api/users';
import {describeContract} from './support/describeContract';

describeContract(connection => {
  test('a wrong code is invalid_code', async () => {
    const client = createApiClient({...connection, token: null});

    await expect(
      verifyCode(client, {email: generateEmail(), code: '000000'}),
    ).rejects.toMatchObject({status: 400, code: 'invalid_code'});
  });

  test('a revoked token is unauthorized', async () => {
    const {client} = await createAccount(connection);

    await revokeToken(client);

    await expect(getProfile(client)).rejects.toMatchObject({
      status: 401,
      code: 'unauthorized',
    });
  });

  test('the creator of a workspace is its owner', async () => {
    const {client, workspaceId} = await createTestVenue(connection);

    const {memberships} = await getProfile(client);

    expect(memberships).toEqual([
      {
        id: expect.any(String),
        workspaceId,
        workspaceName: 'Sunny Hall',
        role: 'owner',
        canBook: true,
        canEditPayments: true,
      },
    ]);
  });
});
