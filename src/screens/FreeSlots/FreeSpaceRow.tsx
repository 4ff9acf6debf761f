import Plus from 'lucide-react-native/icons/plus';
import {View} from 'react-native';
import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
import ColorDot from '../../components/ColorDot';
import {MIN_TOUCH_SIZE, SPACING} from '../../constants/theme';
import type {Slot} from '../../domain/conflicts';
import {describeCapacity} from '../../domain/spaceLabels';
import {useFormatter} from '../../hooks/useFormatter';
import {createThemedStyles} from '../../hooks/useTheme';
import {selectSpaceById} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';

type FreeSpaceRowProps = {
  spaceId: string;
  slots: Slot[];
  onSlotPress: ((slot: Slot) => void) | undefined;
};

/** The free times of one space on one date. */
const FreeSpaceRow = ({spaceId, slots, onSlotPress}: FreeSpaceRowProps) => {
  const styles = useStyles();
  const {formatTimeRange, formatDateTimeRange} = useFormatter();
  const space = useAppSelector(state => selectSpaceById(state, spaceId));
  if (!space) {
    return null;
  }
  return (
    <View style={styles.row}>
      <View style={styles.space}>
        <ColorDot color={space.color} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {space.name}
          </AppText>
          {space.capacity !== null && (
            <AppText variant="caption" color="textMuted">
              {describeCapacity(space)}
            </AppText>
          )}
        </View>
      </View>
      <View>
        {slots.map(slot =>
          onSlotPress ? (
            <Chip
              key={slot.start}
              icon={Plus}
              label={formatTimeRange(slot)}
              accessibilityLabel={`Book ${space.name}, free ${formatDateTimeRange(slot)}`}
              onPress={() => onSlotPress(slot)}
            />
          ) : (
            <AppText
              key={slot.start}
              variant="label"
              isTabular
              style={styles.time}>
              {formatTimeRange(slot)}
            </AppText>
          ),
        )}
      </View>
    </View>
  );
};

export default FreeSpaceRow;

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: SPACING.sm,
    paddingTop: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  space: {
    minHeight: MIN_TOUCH_SIZE,
    flexGrow: 1,
    flexBasis: 110,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  texts: {flex: 1},
  time: {paddingVertical: SPACING.md},
}));
