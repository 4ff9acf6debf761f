import type {ImportResponse, ImportRow} from '../../api/schema';
import {formatCount} from '../text';
import {getRowNoun} from './rowTexts';

type Summary = {title: string; message: string};

type RowFilter = {label: string; rows: ImportRow[]};

const ROW_PREDICATES: Record<string, (row: ImportRow) => boolean> = {
  All: () => true,
  Ready: row => row.status === 'ready',
  Adjusted: row => row.status === 'ready' && row.adjustments.length > 0,
  Conflict: row => row.status === 'conflict',
  Invalid: row => row.status === 'invalid',
  Duplicate: row => row.status === 'duplicate',
};

/** Omits the filters that match no row. */
export const listRowFilters = (rows: ImportRow[]): RowFilter[] =>
  Object.entries(ROW_PREDICATES)
    .map(([label, predicate]) => ({label, rows: rows.filter(predicate)}))
    .filter(filter => filter.rows.length > 0);

export const needsCorrection = ({status}: ImportRow): boolean =>
  status === 'conflict' || status === 'invalid';

const describeEmptyImport = (report: ImportResponse): string => {
  if (report.rows.length === 0) {
    return 'There are no bookings in this file.';
  }
  return report.rows.some(needsCorrection)
    ? 'Go back to change the matches, or correct your file.'
    : 'Everything in this file is already in Hallday.';
};

export const summarizePreview = (report: ImportResponse): Summary => {
  const readyCount = report.counts.ready;
  const skippedCount = report.rows.length - readyCount;
  if (readyCount === 0) {
    return {title: 'Nothing to import', message: describeEmptyImport(report)};
  }
  const skippedText =
    skippedCount > 0
      ? `${formatCount(skippedCount, getRowNoun(report))} will be left out.\n`
      : '';
  return {
    title: `${formatCount(readyCount, 'booking')} ready`,
    message: `${skippedText}Nothing is saved until you import.`,
  };
};

export const summarizeResult = (report: ImportResponse): Summary => {
  const {createdCount, counts} = report;
  const correctionCount = counts.conflict + counts.invalid;
  const sentences = [
    createdCount > 0 && 'Your team’s calendar is up to date.',
    counts.duplicate > 0 &&
      `${formatCount(counts.duplicate, 'duplicate was', 'duplicates were')} skipped.`,
    correctionCount > 0 &&
      'To add the rest, correct your file and import it again.',
  ];
  return {
    title:
      createdCount > 0
        ? `${formatCount(createdCount, 'booking')} imported`
        : 'Nothing new to import',
    message: sentences.filter(Boolean).join('\n'),
  };
};
