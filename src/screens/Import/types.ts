import type {ImportResponse} from '../../api/schema';
import type {ImportOptions} from '../../domain/imports/options';

export type MappingSectionProps = {
  report: ImportResponse;
  options: ImportOptions;
  isDisabled: boolean;
  onChange: (options: ImportOptions) => void;
};
