import {screen} from '@testing-library/react-native';
import range from 'lodash/range';
import type {
  FileProblem,
  ImportErrorResponse,
  ImportResponse,
} from '../../src/api/schema';
import {HttpError, defineWorkspaceRoute} from '../fakeServer/routing';
import {advanceTime, launchSignedInApp} from '../support/app';
import {GARDEN_SPACE_ID, buildBooking} from '../support/factories';
import {buildImportReport, buildImportRow} from '../support/importFactories';
import {pressButton, pressControl} from '../support/interactions';

const IMPORT_REQUEST = /^POST .*imports$/;
const CONFLICT_ROW = buildImportRow({
  rowNumber: 3,
  status: 'conflict',
  clientName: 'Amara',
  reason: {
    code: 'conflicts_with_row',
    field: null,
    value: 'Priya Nair',
    otherRowNumber: 2,
  },
});
const MIXED_ROWS = [buildImportRow(), CONFLICT_ROW];

const buildFileError = (field: string, fileProblem: FileProblem) => {
  const details: Partial<ImportErrorResponse> = {
    fieldErrors: [{field, message: fileProblem.code}],
    fileProblem,
  };
  return new HttpError(422, 'validation_failed', details);
};

/** `forms` collects the fields of each request. */
const openImport = async (overrides: Partial<ImportResponse> = {}) => {
  const venue = await launchSignedInApp();
  const report = buildImportReport(overrides);
  const forms: Record<string, unknown>[] = [];
  venue.server.addRoute(
    defineWorkspaceRoute<Iterable<[string, unknown]>>(
      'POST /imports',
      ({body}) => {
        const form = Object.fromEntries(body);
        forms.push(form);
        return {
          ...report,
          createdCount: form.dryRun === 'true' ? 0 : report.counts.ready,
        };
      },
    ),
  );
  venue.device.fileToPick = new File(['Day,Customer'], 'Diary.csv');
  await pressButton(/^Already have bookings/);
  return {...venue, forms};
};

const openMatches = async (overrides?: Partial<ImportResponse>) => {
  const venue = await openImport(overrides);
  await pressButton('Choose a file');
  return venue;
};

const openPreview = async (overrides?: Partial<ImportResponse>) => {
  const venue = await openMatches(overrides);
  await pressButton('Preview');
  return venue;
};

test.each([
  [
    'once there is a booking',
    {bookings: [buildBooking({status: 'cancelled'})]},
  ],
  ['from staff', {member: {role: 'staff' as const}}],
])('Today hides the offer %s', async (_name, options) => {
  await launchSignedInApp(options);

  expect(screen.queryByText('Already have bookings?')).toBeNull();
});

test('names the limits when the file is past one', async () => {
  const {server} = await openImport();
  server.failNextRequest(
    IMPORT_REQUEST,
    new HttpError(413, 'payload_too_large'),
  );

  await pressButton('Choose a file');

  expect(screen.getByText(/up to 20,000 rows/)).toBeOnTheScreen();
});

test('names the row that makes a file unreadable', async () => {
  const {server} = await openImport();
  server.failNextRequest(
    IMPORT_REQUEST,
    buildFileError('file', {
      code: 'unmatched_quote',
      value: null,
      rowNumber: 7,
    }),
  );

  await pressButton('Choose a file');

  expect(
    screen.getByText(/^Row 7 of “Diary.csv” has a quotation mark/),
  ).toBeOnTheScreen();
});

describe('ambiguous dates', () => {
  const openQuestion = async () => {
    const venue = await openImport();
    venue.server.failNextRequest(
      IMPORT_REQUEST,
      buildFileError('dateOrder', {
        code: 'ambiguous_date',
        value: '07/08/2027',
        rowNumber: 2,
      }),
    );
    await pressButton('Choose a file');
    return venue;
  };

  test('the question has no default answer', async () => {
    await openQuestion();

    expect(screen.getByRole('button', {name: 'Continue'})).toBeDisabled();
  });

  test('the answer is sent with the import', async () => {
    const {forms} = await openQuestion();
    await pressControl('radio', /^Month first/);
    await pressButton('Continue');
    await pressButton('Preview');

    await pressButton('Import 1 booking');

    expect(forms.at(-1)).toMatchObject({dryRun: 'false', dateOrder: 'mdy'});
  });
});

describe('matches', () => {
  test('giving a field to a column takes it from the other', async () => {
    const {forms} = await openMatches();

    await pressButton('Firm, Not imported');
    await pressButton('Client name');

    expect(forms.at(-1)?.columnMapping).toBe(
      '{"Day":"date","Customer":null,"Firm":"clientName"}',
    );
  });

  test('maps an unmatched space', async () => {
    const {forms} = await openMatches({
      spaces: [{name: 'Lawn', rowCount: 1, spaceId: null}],
    });

    await pressButton('Lawn, Choose');
    await pressButton('Garden');

    expect(forms.at(-1)?.spaceMapping).toBe(`{"Lawn":"${GARDEN_SPACE_ID}"}`);
  });

  test('a change that fails its check is not imported', async () => {
    const {server, forms} = await openMatches();
    server.failNextRequest(
      IMPORT_REQUEST,
      new HttpError(500, 'internal_error'),
    );
    await pressButton('Main, Main');
    await pressButton('Garden');
    await pressButton('Preview');

    await pressButton('Import 1 booking');

    expect(forms.at(-1)).toEqual({file: expect.any(File), dryRun: 'false'});
  });

  test('choosing another sheet drops the earlier choices', async () => {
    const {forms} = await openMatches({
      sheetName: '2027',
      sheetNames: ['2027', '2028'],
    });
    await pressButton('Main, Main');
    await pressButton('Garden');

    await pressButton('Sheet, 2027');
    await pressButton('2028');

    expect(forms.at(-1)).toEqual({
      file: expect.any(File),
      dryRun: 'true',
      sheetName: '2028',
    });
  });

  test('a missing required column blocks the preview', async () => {
    await openMatches({missingFields: ['date', 'clientName']});

    expect(
      screen.getByText('Choose a column for the date and the client name.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Preview'})).toBeDisabled();
  });
});

describe('preview', () => {
  test('saves nothing', async () => {
    const {forms} = await openPreview();

    expect(forms.map(form => form.dryRun)).toEqual(['true']);
  });

  test('shows every adjustment of a row', async () => {
    await openPreview({
      rows: [
        buildImportRow({
          adjustments: ['times_widened', 'guest_count_defaulted'],
        }),
      ],
    });

    expect(
      screen.getByText('Times widened to 15-minute steps'),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('No guest count given, so it is set to 1'),
    ).toBeOnTheScreen();
  });

  test('filters the rows by status', async () => {
    await openPreview({rows: MIXED_ROWS});

    await pressControl('radio', 'Conflict 1');

    expect(
      screen.getByText('It overlaps row 2 (Priya Nair).'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Row 2')).toBeNull();
  });

  test('renders only the first rows of a large file', async () => {
    await openPreview({
      rows: range(2000).map(rowNumber => buildImportRow({rowNumber})),
    });

    expect(screen.getAllByText(/^Row \d+$/)).toHaveLength(10);
  });

  test('Back returns to the matches', async () => {
    await openPreview();

    await pressButton('Back');

    expect(screen.getByText('Check the matches')).toBeOnTheScreen();
  });

  test('a failed import can be repeated', async () => {
    const {server} = await openPreview();
    server.failNextRequest(
      IMPORT_REQUEST,
      new HttpError(500, 'internal_error'),
    );
    await pressButton('Import 1 booking');

    await pressButton('Import 1 booking');

    expect(screen.getByText('1 booking imported')).toBeOnTheScreen();
  });
});

test('the result lists only the rows that were left out', async () => {
  await openPreview({rows: MIXED_ROWS});

  await pressButton('Import 1 booking');

  expect(screen.getByText('1 booking imported')).toBeOnTheScreen();
  expect(screen.getByText(/^Row \d+$/)).toHaveTextContent('Row 3');
});

test('an import that ends after the user has left reports in a toast', async () => {
  const {server} = await openPreview();
  const report = buildImportReport({createdCount: 1});
  server.addRoute(
    defineWorkspaceRoute(
      'POST /imports',
      () => new Promise(resolve => setTimeout(resolve, 2000, report)),
    ),
  );
  await pressButton('Import 1 booking');

  await pressButton('Back');
  await advanceTime(2000);

  expect(screen.getByText('1 booking imported')).toBeOnTheScreen();
  expect(screen.getByText('No events today')).toBeOnTheScreen();
});
