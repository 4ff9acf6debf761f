import type {LucideIcon} from 'lucide-react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import {SPACING} from '../../constants/theme';
import {createThemedStyles} from '../../hooks/useTheme';

type ContactTileProps = {
  label: string;
  icon: LucideIcon;
  /** Without it the tile is disabled. */
  onPress?: () => void;
};

const ContactTile = ({label, icon, onPress}: ContactTileProps) => {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={!onPress}
      onPress={onPress}
      style={styles.touchArea}>
      <Card style={[styles.tile, !onPress && styles.disabled]}>
        <Icon icon={icon} color={onPress ? 'primaryText' : 'outline'} />
        <AppText
          variant="captionStrong"
          color={onPress ? 'primaryText' : 'textMuted'}
          maxFontSizeMultiplier={1.6}>
          {label}
        </AppText>
      </Card>
    </Touchable>
  );
};

export default ContactTile;

const useStyles = createThemedStyles(colors => ({
  touchArea: {flex: 1},
  tile: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
  },
  disabled: {backgroundColor: colors.surfaceMuted},
}));
