import RowGroup from '../../components/RowGroup';
import {getRowNoun} from '../../domain/imports/rowTexts';
import {formatCount} from '../../domain/text';
import {
  DATE_ORDER_OPTIONS,
  DECIMAL_SEPARATOR_OPTIONS,
} from './conventionOptions';
import FileRow from './FileRow';
import MappingRow from './MappingRow';
import type {MappingSectionProps} from './types';

type FileSectionProps = MappingSectionProps & {
  fileName: string;
  onPickFile: () => void;
};

/** The file, and only those questions that it raises. */
const FileSection = ({
  fileName,
  onPickFile,
  report,
  options,
  isDisabled,
  onChange,
}: FileSectionProps) => (
  <RowGroup>
    <FileRow
      fileName={fileName}
      detail={formatCount(report.rows.length, getRowNoun(report))}
      isBusy={isDisabled}
      onPickFile={onPickFile}
    />
    {report.sheetNames.length > 1 && (
      <MappingRow
        title="Sheet"
        options={report.sheetNames.map(name => ({value: name, label: name}))}
        value={report.sheetName ?? undefined}
        isDisabled={isDisabled}
        // The other options describe the previous sheet.
        onChange={sheetName => onChange({sheetName})}
      />
    )}
    {options.dateOrder && (
      <MappingRow
        title="How dates are written"
        options={DATE_ORDER_OPTIONS}
        value={options.dateOrder}
        isDisabled={isDisabled}
        onChange={dateOrder => onChange({...options, dateOrder})}
      />
    )}
    {(options.decimalSeparator ||
      report.rows.some(row => row.reason?.code === 'ambiguous_number')) && (
      <MappingRow
        title="How numbers are written"
        options={DECIMAL_SEPARATOR_OPTIONS}
        value={options.decimalSeparator}
        isDisabled={isDisabled}
        onChange={decimalSeparator => onChange({...options, decimalSeparator})}
      />
    )}
  </RowGroup>
);

export default FileSection;
