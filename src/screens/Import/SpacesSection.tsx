import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import TextButton from '../../components/TextButton';
import {getRowNoun} from '../../domain/imports/rowTexts';
import {formatCount} from '../../domain/text';
import {selectActiveSpaces} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';
import SettingsSection from '../Settings/SettingsSection';
import MappingRow, {UNMAPPED} from './MappingRow';
import type {MappingSectionProps} from './types';

/** A calendar can name a different location for every event. */
const PAGE_SIZE = 12;

const SpacesSection = ({
  report,
  options,
  isDisabled,
  onChange,
}: MappingSectionProps) => {
  const activeSpaces = useAppSelector(selectActiveSpaces);
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const {spaces, defaultSpaceId, rowsWithoutSpaceCount} = report;
  const rowNoun = getRowNoun(report);
  const spaceOptions = activeSpaces.map(({id, name}) => ({
    value: id,
    label: name,
  }));
  const isSkipped = (name: string): boolean =>
    options.spaceMapping?.[name] === null;
  const unmatchedCount = spaces.filter(
    ({name, spaceId}) => !spaceId && !isSkipped(name),
  ).length;
  const needsDefaultSpace =
    rowsWithoutSpaceCount > 0 ||
    unmatchedCount > 1 ||
    options.spaceId !== undefined;

  const mapSpace = (name: string, value: string): void =>
    onChange({
      ...options,
      spaceMapping: {
        ...options.spaceMapping,
        [name]: value === UNMAPPED ? null : value,
      },
    });

  if (report.rows.length === 0) {
    return null;
  }
  return (
    <SettingsSection title="Spaces">
      {spaces.slice(0, shownCount).map(({name, rowCount, spaceId}) => (
        <MappingRow
          key={name}
          title={name}
          detail={formatCount(rowCount, rowNoun)}
          options={[...spaceOptions, {value: UNMAPPED, label: 'Not imported'}]}
          value={isSkipped(name) ? UNMAPPED : (spaceId ?? undefined)}
          isDisabled={isDisabled}
          onChange={value => mapSpace(name, value)}
        />
      ))}
      {spaces.length > shownCount && (
        <TextButton
          label="Show more names"
          trailingIcon={ChevronDown}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
      {needsDefaultSpace && (
        <MappingRow
          title={
            spaces.length === 0 ? `All ${rowNoun}s` : `All other ${rowNoun}s`
          }
          detail={
            spaces.length === 0
              ? 'The file names no space'
              : 'With no space, or no match'
          }
          options={spaceOptions}
          // A venue's only space takes the rows that name none, but not the unmatched names.
          value={unmatchedCount > 0 ? undefined : (defaultSpaceId ?? undefined)}
          isDisabled={isDisabled}
          onChange={spaceId => onChange({...options, spaceId})}
        />
      )}
    </SettingsSection>
  );
};

export default SpacesSection;
