import countBy from 'lodash/countBy';
import type {ImportResponse, ImportRow} from '../../src/api/schema';
import {MAIN_SPACE_ID, buildTimes} from './factories';

export const buildImportRow = (
  overrides: Partial<ImportRow> = {},
): ImportRow => ({
  rowNumber: 2,
  status: 'ready',
  reason: null,
  adjustments: [],
  clientName: 'Priya Nair',
  booking: {
    ...buildTimes('14:00', '16:00'),
    spaceId: MAIN_SPACE_ID,
    clientName: 'Priya Nair',
    guestCount: 30,
    status: 'pending',
    paymentStatus: 'unpaid',
    totalPrice: null,
  },
  ...overrides,
});

export const buildImportReport = ({
  rows = [buildImportRow()],
  ...overrides
}: Partial<ImportResponse> = {}): ImportResponse => ({
  createdCount: 0,
  format: 'csv',
  sheetName: null,
  sheetNames: [],
  columns: [
    {name: 'Day', sampleValue: '2027-06-12', field: 'date'},
    {name: 'Customer', sampleValue: 'Priya Nair', field: 'clientName'},
    {name: 'Firm', sampleValue: 'Acme', field: null},
  ],
  missingFields: [],
  spaces: [{name: 'Main', rowCount: rows.length, spaceId: MAIN_SPACE_ID}],
  defaultSpaceId: null,
  rowsWithoutSpaceCount: 0,
  counts: {
    ready: 0,
    conflict: 0,
    duplicate: 0,
    invalid: 0,
    ...countBy(rows, 'status'),
  },
  rows,
  ...overrides,
});
