import type {ImportColumn, ImportRequest} from '../../api/schema';

export type ImportField = NonNullable<ImportColumn['field']>;
export type DateOrder = NonNullable<ImportRequest['dateOrder']>;
export type DecimalSeparator = NonNullable<ImportRequest['decimalSeparator']>;

/** By column name. Null ignores the column. */
type ColumnMapping = Record<string, ImportField | null>;

/** The user's answers about a file. The server infers whatever is omitted. */
export type ImportOptions = {
  sheetName?: string;
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
  columnMapping?: ColumnMapping;
  /** From a space's name in the file to a space id. Null skips its rows. */
  spaceMapping?: Record<string, string | null>;
  /** Receives the rows whose own space is missing or unmatched. */
  spaceId?: string;
};

/**
 * Gives `field` to one column, and takes it from the column that had it. Names every column, so
 * that the server rematches none of the others.
 */
export const assignField = (
  columns: ImportColumn[],
  columnName: string,
  field: ImportField | null,
): ColumnMapping => ({
  ...Object.fromEntries(
    columns.map(column => [
      column.name,
      column.field === field ? null : column.field,
    ]),
  ),
  [columnName]: field,
});
