import EyeOff from 'lucide-react-native/icons/eye-off';
import {View} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import TextButton from '../../components/TextButton';
import {RADIUS, SPACING} from '../../constants/theme';
import {formatCount} from '../../domain/text';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {createThemedStyles} from '../../hooks/useTheme';

type HiddenBookingsNoticeProps = {
  bookingCount: number;
  onShowAll: () => void;
};

const HiddenBookingsNotice = ({
  bookingCount,
  onShowAll,
}: HiddenBookingsNoticeProps) => {
  const styles = useStyles();
  const text = `Filters hide ${formatCount(bookingCount, 'booking')}`;
  useAnnouncement(text);
  return (
    <View style={styles.notice}>
      <Icon icon={EyeOff} size={18} color="warning" />
      <AppText variant="label" color="warning" style={styles.text}>
        {text}
      </AppText>
      <TextButton label="Show all" color="text" onPress={onShowAll} />
    </View>
  );
};

export default HiddenBookingsNotice;

const useStyles = createThemedStyles(colors => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.warningTint,
  },
  text: {flex: 1, paddingVertical: SPACING.xs},
}));
