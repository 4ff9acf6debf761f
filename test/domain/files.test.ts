import {MAX_FILE_BYTES} from '../../src/constants/limits';
import {listRangePresets, validateExportRange} from '../../src/domain/exports';
import {formatFileSize, validateFileSize} from '../../src/domain/files';
import {describeReason} from '../../src/domain/imports/rowTexts';
import {
  summarizePreview,
  summarizeResult,
} from '../../src/domain/imports/summaries';
import {buildImportReport, buildImportRow} from '../support/importFactories';

test.each([
  [1, '1 KB'],
  [348_160, '340 KB'],
  [1_040_000, '1 MB'],
  [1_572_864, '1.5 MB'],
])('formatFileSize(%i) is %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});

test.each([
  [0, '“a.pdf” is empty.'],
  [MAX_FILE_BYTES, undefined],
  [null, undefined],
])('validateFileSize for %s bytes is %s', (sizeBytes, expected) => {
  expect(validateFileSize('a.pdf', sizeBytes)).toBe(expected);
});

test('the last month of 31 March is the whole of February', () => {
  expect(listRangePresets('2028-03-31')).toContainEqual({
    label: 'Last month',
    range: {firstDate: '2028-02-01', lastDate: '2028-02-29'},
  });
});

test.each([
  ['2027-01-01', undefined],
  ['2028-01-31', undefined],
  [
    '2028-02-01',
    'One file holds up to 13 months. Export a longer period in parts.',
  ],
])('validateExportRange from 2027-01-01 to %s is %s', (lastDate, expected) => {
  expect(validateExportRange({firstDate: '2027-01-01', lastDate})).toBe(
    expected,
  );
});

test('a reason names the field and its value', () => {
  expect(
    describeReason(
      {
        code: 'invalid_value',
        field: 'start',
        value: 'teatime',
        otherRowNumber: null,
      },
      'row',
    ),
  ).toBe('The start time “teatime” can’t be read.');
});

test('the preview of a file without rows says so', () => {
  expect(summarizePreview(buildImportReport({rows: []})).message).toBe(
    'There are no bookings in this file.',
  );
});

test('the result of a repeated import counts the duplicates', () => {
  expect(
    summarizeResult(
      buildImportReport({rows: [buildImportRow({status: 'duplicate'})]}),
    ),
  ).toEqual({
    title: 'Nothing new to import',
    message: '1 duplicate was skipped.',
  });
});
