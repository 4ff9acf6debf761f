import Ban from 'lucide-react-native/icons/ban';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {View} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import SegmentedControl from '../../components/SegmentedControl';
import TabHeader from '../../components/TabHeader';
import Touchable from '../../components/Touchable';
import {
  MAX_PINNED_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from '../../constants/theme';
import {
  formatPeriod,
  getPeriod,
  stepPosition,
} from '../../domain/calendar/periods';
import {canManageWorkspace} from '../../domain/permissions';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useFirstWeekday} from '../../hooks/useFirstWeekday';
import {useFormatter} from '../../hooks/useFormatter';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {createThemedStyles} from '../../hooks/useTheme';
import {useWorkspace} from '../../hooks/useWorkspace';
import {selectToday} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';
import SearchButton from '../Search/SearchButton';
import type {CalendarControlProps} from './types';

const VIEW_OPTIONS = [
  {value: 'month', label: 'Month'},
  {value: 'week', label: 'Week'},
  {value: 'day', label: 'Day'},
] as const;

const MIN_VIEW_SWITCH_WIDTH = 144;
const MAX_LARGE_TITLE_LENGTH = 15;

const CalendarHeader = ({
  position,
  onPositionChange,
  onOpenSheet,
}: CalendarControlProps) => {
  const styles = useStyles();
  const {member} = useWorkspace();
  const {isCompact, fontScale} = useLayoutSize();
  const today = useAppSelector(selectToday);
  const period = getPeriod(position, useFirstWeekday());
  const title = formatPeriod(position.view, period, useFormatter());
  const hasSmallTitle = isCompact || title.length > MAX_LARGE_TITLE_LENGTH;
  useAnnouncement(title);

  return (
    <TabHeader
      isFullWidth
      title={
        <Touchable
          aria-label={`${title}, go to a date`}
          onPress={() => onOpenSheet({name: 'goToDate'})}
          style={styles.title}>
          <AppText
            variant={hasSmallTitle ? 'heading' : 'title'}
            color="onHeader"
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
            {title}
          </AppText>
          <Icon icon={ChevronDown} color="onHeader" />
        </Touchable>
      }
      actions={
        <>
          <SearchButton />
          {canManageWorkspace(member) && (
            <Touchable
              aria-label="Block"
              onPress={() => onOpenSheet({name: 'blockTime'})}
              style={[styles.pill, styles.blockButton]}>
              <Icon icon={Ban} color="onHeader" />
              {!isCompact && (
                <AppText
                  variant="label"
                  color="onHeader"
                  maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
                  Block
                </AppText>
              )}
            </Touchable>
          )}
        </>
      }>
      <View style={styles.controls}>
        <View
          style={[
            styles.viewSwitch,
            {
              flexBasis:
                MIN_VIEW_SWITCH_WIDTH *
                Math.min(fontScale, MAX_PINNED_FONT_SCALE),
            },
          ]}>
          <SegmentedControl
            isOnHeader
            options={VIEW_OPTIONS}
            value={position.view}
            onChange={view => onPositionChange({...position, view})}
          />
        </View>
        <View style={[styles.pill, styles.stepper]}>
          <IconButton
            icon={ChevronLeft}
            label={`Previous ${position.view}`}
            variant="header"
            onPress={() => onPositionChange(stepPosition(position, -1))}
          />
          <Touchable
            aria-label="Go to today"
            onPress={() => onPositionChange({...position, date: today})}
            style={styles.todayButton}>
            <AppText
              variant="label"
              color="onHeader"
              maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
              Today
            </AppText>
          </Touchable>
          <IconButton
            icon={ChevronRight}
            label={`Next ${position.view}`}
            variant="header"
            onPress={() => onPositionChange(stepPosition(position, 1))}
          />
        </View>
      </View>
    </TabHeader>
  );
};

export default CalendarHeader;

const useStyles = createThemedStyles(colors => ({
  title: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  pill: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.headerControl,
  },
  blockButton: {gap: 6, paddingHorizontal: SPACING.md},
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    marginVertical: -SPACING.xs,
  },
  viewSwitch: {flexGrow: 1, maxWidth: 420},
  stepper: {borderRadius: RADIUS.field},
  todayButton: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
