import {createTestBooking, createTestVenue} from '../../dev/apiFixtures';
import {suggestClients} from '../../src/api/clientSuggestions';
import {buildTimes} from '../support/factories';
import {describeContract} from './support/describeContract';

describeContract(connection => {
  test('a client is suggested once, with the details of all their bookings', async () => {
    const venue = await createTestVenue(connection);
    const client = {clientName: 'José Ortiz', clientPhone: '+447700900123'};
    await createTestBooking(venue, client);
    await createTestBooking(venue, {
      ...buildTimes('16:00', '18:00'),
      clientName: client.clientName,
    });

    expect(
      await suggestClients(venue.client, venue.workspaceId, 'jose'),
    ).toEqual([{...client, clientEmail: null, bookingCount: 2}]);
  });
});
