import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import MagnifierIllustration from '../../assets/MagnifierIllustration';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import SearchField from '../../components/fields/SearchField';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import StackScreen from '../../components/StackScreen';
import {SPACING} from '../../constants/theme';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useScrollContentStyle} from '../../hooks/useScrollContentStyle';
import type {ScreenProps} from '../../navigation/types';
import OfflineBanner from '../Common/OfflineBanner';
import SearchResults from './SearchResults';

export const SEARCH_DELAY_MS = 250;

const SearchScreen = ({navigation}: ScreenProps<'Search'>) => {
  const contentStyle = useScrollContentStyle();
  const [typedText, setTypedText] = useState('');
  const text = useDebouncedValue(typedText.trim(), SEARCH_DELAY_MS);
  return (
    <StackScreen title="Search" hasOwnScrolling>
      <View style={styles.field}>
        <SearchField
          placeholder="Name, phone, email or notes"
          value={typedText}
          onChange={setTypedText}
          autoFocus
        />
      </View>
      {text === '' ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={contentStyle}>
          <OfflineBanner />
          <RowGroup>
            <ListRow
              title="Find a free slot"
              subtitle="By guests, length, days and dates"
              leading={<IconTile icon={CalendarSearch} />}
              onPress={() => navigation.navigate('FreeSlots')}
            />
          </RowGroup>
          <EmptyState
            illustration={<MagnifierIllustration />}
            title="Find any booking"
            message="Past and upcoming. Part of a name or a phone number is enough."
          />
        </ScrollView>
      ) : (
        <SearchResults
          query={{kind: 'words', text}}
          emptyState={
            <EmptyState
              illustration={<MagnifierIllustration />}
              title="No bookings found"
              message={`Nothing matches “${text}”. Try part of a name or number.`}>
              <Button
                label="Start again"
                variant="secondary"
                onPress={() => setTypedText('')}
              />
            </EmptyState>
          }
        />
      )}
    </StackScreen>
  );
};

export default SearchScreen;

const styles = StyleSheet.create({
  field: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm},
});
