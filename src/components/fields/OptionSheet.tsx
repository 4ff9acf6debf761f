import Check from 'lucide-react-native/icons/check';
import sortBy from 'lodash/sortBy';
import {useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {SPACING} from '../../constants/theme';
import {foldText} from '../../domain/text';
import {useOverlay} from '../../hooks/useOverlay';
import {useScrollContentStyle} from '../../hooks/useScrollContentStyle';
import AppText from '../AppText';
import Divider from '../Divider';
import Icon from '../Icon';
import ListRow from '../ListRow';
import Sheet from '../overlays/Sheet';
import SearchField from './SearchField';

export type SelectOption = {
  value: string;
  label: string;
  description?: string;
  /** Further words that find the option. */
  keywords?: string[];
};

export type OptionListProps = {
  label: string;
  options: SelectOption[];
  value: string;
  onChange: (value: string) => void;
};

const matchesQuery = (
  {label, description, keywords = []}: SelectOption,
  query: string,
): boolean =>
  foldText([label, description, ...keywords].join(' ')).includes(
    foldText(query.trim()),
  );

const OptionSheet = ({
  label,
  options,
  value,
  onChange,
  onClose,
}: OptionListProps & {onClose: () => void}) => {
  const overlay = useOverlay(onClose);
  const contentStyle = useScrollContentStyle();
  const [query, setQuery] = useState('');
  // The option that was selected on opening comes first, and the order holds while the sheet closes.
  const [sortedOptions] = useState(() =>
    sortBy(options, option => option.value !== value),
  );

  return (
    <Sheet overlay={overlay} title={label} hasOwnScrolling>
      <View style={styles.search}>
        <SearchField placeholder="Search" value={query} onChange={setQuery} />
      </View>
      <FlatList
        data={sortedOptions.filter(option => matchesQuery(option, query))}
        keyExtractor={option => option.value}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        contentContainerStyle={[contentStyle, styles.list]}
        ItemSeparatorComponent={Divider}
        renderItem={({item: option}) => (
          <ListRow
            title={option.label}
            subtitle={option.description}
            isSelected={option.value === value}
            titleColor={option.value === value ? 'primaryText' : 'text'}
            trailing={
              option.value === value && (
                <Icon icon={Check} color="primaryText" />
              )
            }
            onPress={() => {
              onChange(option.value);
              overlay.close();
            }}
          />
        )}
        ListEmptyComponent={
          <AppText color="textMuted" isCentered style={styles.noMatch}>
            Nothing matches “{query.trim()}”.
          </AppText>
        }
      />
    </Sheet>
  );
};

export default OptionSheet;

const styles = StyleSheet.create({
  search: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs},
  list: {gap: 0},
  noMatch: {padding: SPACING.xl},
});
