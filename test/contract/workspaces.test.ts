import {randomUUID} from 'node:crypto';
import {createAccount} from '../../dev/apiFixtures';
import {createWorkspace, deleteWorkspace} from '../../src/api/workspaces';
import {describeContract} from './support/describeContract';

const buildRequest = () => ({
  id: randomUUID(),
  name: 'Sunny Hall',
  timeZone: 'UTC',
  spaces: [{name: 'Main'}],
});

describeContract(connection => {
  test('a repeated create returns the stored workspace at revision 1', async () => {
    const {client} = await createAccount(connection);
    const request = buildRequest();
    await createWorkspace(client, request);

    const repeated = await createWorkspace(client, {...request, name: 'Barn'});

    expect(repeated).toMatchObject({name: 'Sunny Hall', revision: 1});
  });

  test('the id of a deleted workspace can be used again', async () => {
    const {client} = await createAccount(connection);
    const request = buildRequest();
    await createWorkspace(client, request);
    await deleteWorkspace(client, request.id);

    const replaced = await createWorkspace(client, {...request, name: 'Barn'});

    expect(replaced).toMatchObject({id: request.id, name: 'Barn'});
  });
});
