import {FIELD_LABELS} from '../../domain/imports/fieldLabels';
import {assignField, type ImportField} from '../../domain/imports/options';
import SettingsSection from '../Settings/SettingsSection';
import MappingRow, {UNMAPPED} from './MappingRow';
import type {MappingSectionProps} from './types';

const FIELD_OPTIONS = [
  {value: UNMAPPED, label: 'Not imported'} as const,
  ...Object.entries(FIELD_LABELS).map(([field, label]) => ({
    value: field as ImportField,
    label,
  })),
];

const ColumnsSection = ({
  report: {columns},
  options,
  isDisabled,
  onChange,
}: MappingSectionProps) =>
  columns.length > 0 && (
    <SettingsSection title="Columns">
      {columns.map(({name, sampleValue, field}) => (
        <MappingRow
          key={name}
          title={name}
          detail={sampleValue}
          options={FIELD_OPTIONS}
          value={field ?? UNMAPPED}
          isDisabled={isDisabled}
          onChange={value =>
            onChange({
              ...options,
              columnMapping: assignField(
                columns,
                name,
                value === UNMAPPED ? null : value,
              ),
            })
          }
        />
      ))}
    </SettingsSection>
  );

export default ColumnsSection;
