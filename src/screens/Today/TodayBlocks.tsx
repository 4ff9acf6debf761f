import Ban from 'lucide-react-native/icons/ban';
import {useState} from 'react';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import {
  ALL_SPACES_LABEL,
  formatSegmentTimes,
} from '../../domain/calendar/segmentLabels';
import {listSegments} from '../../domain/calendar/segments';
import {joinDetails} from '../../domain/text';
import type {Block} from '../../domain/types';
import {useFormatter} from '../../hooks/useFormatter';
import {
  selectSpaces,
  selectTimeZone,
  selectToday,
} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';
import BlockDetailSheet from '../BlockTime/BlockDetailSheet';

type TodayBlocksProps = {blocks: Block[]};

const TodayBlocks = ({blocks}: TodayBlocksProps) => {
  const formatter = useFormatter();
  const today = useAppSelector(selectToday);
  const timeZone = useAppSelector(selectTimeZone);
  const spaces = useAppSelector(selectSpaces);
  const [selectedBlock, setSelectedBlock] = useState<Block | null>(null);
  const segments = listSegments({bookings: [], blocks}, today, timeZone).filter(
    segment => segment.kind === 'block',
  );

  const getSpaceName = ({spaceId}: Block): string =>
    spaces.find(({id}) => id === spaceId)?.name ?? ALL_SPACES_LABEL;

  return (
    <>
      {segments.length > 0 && (
        <>
          <SectionHeader title="Blocked today" />
          <RowGroup>
            {segments.map(segment => (
              <ListRow
                key={segment.item.id}
                leading={<IconTile icon={Ban} tone="neutral" />}
                title={getSpaceName(segment.item)}
                subtitle={joinDetails(
                  formatSegmentTimes(segment, formatter),
                  segment.item.reason,
                )}
                onPress={() => setSelectedBlock(segment.item)}
              />
            ))}
          </RowGroup>
        </>
      )}
      {selectedBlock && (
        <BlockDetailSheet
          block={selectedBlock}
          date={today}
          onClose={() => setSelectedBlock(null)}
        />
      )}
    </>
  );
};

export default TodayBlocks;
