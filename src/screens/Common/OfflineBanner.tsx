import CloudOff from 'lucide-react-native/icons/cloud-off';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import {MAX_PINNED_FONT_SCALE, RADIUS, SPACING} from '../../constants/theme';
import type {Instant} from '../../domain/time/intervals';
import {toWallTime} from '../../domain/time/zonedTime';
import {useFormatter} from '../../hooks/useFormatter';
import {createThemedStyles} from '../../hooks/useTheme';
import {
  selectLastSyncedAt,
  selectTimeZone,
  selectToday,
} from '../../store/cache/selectors';
import {selectIsOffline} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';

export const OFFLINE_TEXT = 'Offline, showing saved data';

type OfflineBannerProps = {style?: StyleProp<ViewStyle>};

/** Renders nothing while the server is reachable. */
const OfflineBanner = ({style}: OfflineBannerProps) => {
  const styles = useStyles();
  const {formatTime, formatDateTime} = useFormatter();
  const isOffline = useAppSelector(selectIsOffline);
  const lastSyncedAt = useAppSelector(state =>
    isOffline ? selectLastSyncedAt(state) : null,
  );
  const timeZone = useAppSelector(selectTimeZone);
  const today = useAppSelector(selectToday);

  const formatSyncTime = (instant: Instant): string =>
    toWallTime(instant, timeZone).date === today
      ? formatTime(instant)
      : formatDateTime(instant);

  if (!isOffline) {
    return null;
  }
  return (
    <View accessible role="alert" style={[styles.banner, style]}>
      <Icon icon={CloudOff} size={18} color="background" />
      <View style={styles.texts}>
        <AppText
          variant="label"
          color="background"
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
          {OFFLINE_TEXT}
        </AppText>
        {lastSyncedAt !== null && (
          <AppText
            variant="detail"
            color="background"
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
            from {formatSyncTime(lastSyncedAt)}
          </AppText>
        )}
      </View>
    </View>
  );
};

export default OfflineBanner;

const useStyles = createThemedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.field,
    backgroundColor: colors.text,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
}));
