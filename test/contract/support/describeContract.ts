import type {Connection} from '../../../dev/apiFixtures';
import {FakeServer} from '../../fakeServer/FakeServer';
import {NOW} from '../../support/factories';

export const REAL_SERVER: Connection = {apiUrl: process.env.API_URL!};

/** Runs the same tests against the fake server and the real one. */
export const describeContract = (
  defineTests: (connection: Connection) => void,
) => {
  describe('fake server', () => {
    beforeAll(() => {
      jest.spyOn(Date, 'now').mockReturnValue(Date.parse(NOW));
    });
    afterAll(() => {
      jest.restoreAllMocks();
    });
    defineTests({
      apiUrl: 'http://localhost',
      httpAdapter: new FakeServer().adapter,
    });
  });
  describe('real server', () => {
    defineTests(REAL_SERVER);
  });
};
