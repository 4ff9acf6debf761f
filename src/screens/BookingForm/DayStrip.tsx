import {View, useWindowDimensions, type ViewStyle} from 'react-native';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import {RADIUS, SPACING} from '../../constants/theme';
import type {MinuteRange} from '../../domain/calendar/segments';
import {describeDayStrip, layOutDayStrip} from '../../domain/dayStrip';
import type {WallRange} from '../../domain/time/wallRanges';
import {useFormatter} from '../../hooks/useFormatter';
import {createThemedStyles} from '../../hooks/useTheme';
import {useWorkspace} from '../../hooks/useWorkspace';
import Hatching from '../Calendar/Hatching';
import DayStripAxis from './DayStripAxis';
import type {SlotCheck} from './useSlotCheck';

const TRACK_HEIGHT = 22;

const getPosition = (part: MinuteRange, range: MinuteRange): ViewStyle => {
  const percentPerMinute = 100 / (range.endMinute - range.startMinute);
  return {
    left: `${(part.startMinute - range.startMinute) * percentPerMinute}%`,
    width: `${(part.endMinute - part.startMinute) * percentPerMinute}%`,
  };
};

type DayStripProps = {times: WallRange; slotCheck: SlotCheck};

/** The selected space's day, with the form's times outlined. */
const DayStrip = ({times, slotCheck}: DayStripProps) => {
  const styles = useStyles();
  const formatter = useFormatter();
  const {width} = useWindowDimensions();
  const {workspace} = useWorkspace();
  const {space, slot, schedule, status, timeError, reload} = slotCheck;
  const {range, segments, selection} = layOutDayStrip(
    {spaceId: slot.spaceId, times, workspace},
    schedule,
  );

  return (
    <View style={styles.strip}>
      {status === 'loaded' ? (
        <View
          accessible
          role="img"
          aria-label={describeDayStrip(segments, times.start.date, formatter)}>
          <View style={styles.track}>
            {segments.map(segment => (
              <View
                key={`${segment.kind} ${segment.item.id}`}
                style={[
                  styles.segment,
                  getPosition(segment, range),
                  segment.kind === 'block'
                    ? styles.block
                    : {backgroundColor: space?.color},
                  ['setup', 'cleanup'].includes(segment.kind) &&
                    styles.turnaround,
                ]}>
                {segment.kind === 'block' && (
                  <Hatching width={width} height={TRACK_HEIGHT} />
                )}
              </View>
            ))}
          </View>
          {!timeError && (
            <View style={[styles.selection, getPosition(selection, range)]} />
          )}
        </View>
      ) : (
        <Touchable
          disabled={status === 'loading'}
          hitSlop={SPACING.md}
          onPress={reload}
          style={[styles.track, styles.unloaded]}>
          <AppText variant="caption" color="textMuted" isCentered>
            {status === 'loading'
              ? 'Checking this day…'
              : 'Couldn’t check this day. Tap to retry.'}
          </AppText>
        </Touchable>
      )}
      <DayStripAxis range={range} />
    </View>
  );
};

export default DayStrip;

const useStyles = createThemedStyles(colors => ({
  strip: {gap: 6},
  track: {
    minHeight: TRACK_HEIGHT,
    borderRadius: RADIUS.tag,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
  unloaded: {
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  segment: {position: 'absolute', top: 0, bottom: 0, overflow: 'hidden'},
  block: {
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.tag,
  },
  turnaround: {opacity: 0.35},
  selection: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    borderWidth: 2,
    borderColor: colors.text,
    borderRadius: RADIUS.tag,
  },
}));
