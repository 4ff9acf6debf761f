import type {ApiError} from '../../api/errors';

/** Words the refusal of a whole file. */
export const getFileErrorText = (
  {code, fileProblem}: ApiError,
  fileName: string,
): string => {
  if (code === 'payload_too_large') {
    return `“${fileName}” holds too much to import at once. Split it into smaller files of up to 20,000 rows and 200 columns.`;
  }
  switch (fileProblem?.code) {
    case 'no_rows':
      return `There are no rows to read in “${fileName}”.`;
    case 'unmatched_quote':
      return `Row ${fileProblem.rowNumber} of “${fileName}” has a quotation mark that isn’t closed, or a cell that is far too long.`;
    case 'repeats_too_often':
      return `“${fileProblem.value}” repeats too often to be a booking. Remove it from your calendar and export again.`;
    case 'damaged_file':
      return `“${fileName}” is damaged, or isn’t an XLSX, CSV or ICS file. Save or export it again.`;
    default:
      return `“${fileName}” can’t be read. Save it as XLSX, CSV or ICS, without a password.`;
  }
};
