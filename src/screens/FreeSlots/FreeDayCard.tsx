import groupBy from 'lodash/groupBy';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {memo, useState} from 'react';
import {StyleSheet} from 'react-native';
import Card from '../../components/Card';
import SectionHeader from '../../components/SectionHeader';
import TextButton from '../../components/TextButton';
import {SPACING} from '../../constants/theme';
import type {Slot} from '../../domain/conflicts';
import type {FreeDay} from '../../domain/freeSlotSearch';
import {formatCount} from '../../domain/text';
import {useFormatter} from '../../hooks/useFormatter';
import FreeSpaceRow from './FreeSpaceRow';

const COLLAPSED_SPACE_COUNT = 4;

type FreeDayCardProps = {
  day: FreeDay;
  /** Undefined when the user cannot book. */
  onSlotPress: ((slot: Slot) => void) | undefined;
};

const FreeDayCard = ({day: {date, slots}, onSlotPress}: FreeDayCardProps) => {
  const {formatDate} = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = Object.entries(groupBy(slots, 'spaceId'));
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_SPACE_COUNT);
  const hiddenCount = rows.length - visibleRows.length;
  return (
    <Card style={styles.card}>
      <SectionHeader title={formatDate(date, 'long')} />
      {visibleRows.map(([spaceId, spaceSlots]) => (
        <FreeSpaceRow
          key={spaceId}
          spaceId={spaceId}
          slots={spaceSlots}
          onSlotPress={onSlotPress}
        />
      ))}
      {hiddenCount > 0 && (
        <TextButton
          label={formatCount(hiddenCount, 'more space')}
          trailingIcon={ChevronDown}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
};

export default memo(FreeDayCard);

const styles = StyleSheet.create({
  card: {gap: SPACING.xs, paddingBottom: SPACING.xs},
});
