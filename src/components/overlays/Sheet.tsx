import X from 'lucide-react-native/icons/x';
import {useState, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CONTENT_COLUMN, RADIUS, SPACING} from '../../constants/theme';
import type {Overlay} from '../../hooks/useOverlay';
import {createThemedStyles} from '../../hooks/useTheme';
import AppText from '../AppText';
import IconButton from '../IconButton';
import PinnedFooter from '../PinnedFooter';
import DiscardDialog from './DiscardDialog';
import ModalLayer from './ModalLayer';

type SheetProps = {
  overlay: Overlay;
  title: string;
  /** Dismissing the sheet then asks first. */
  hasChanges?: boolean;
  /** Pinned above the home bar and the keyboard. */
  footer?: ReactNode;
  /** Set when `children` holds its own scrolling list. The sheet then takes the full height. */
  hasOwnScrolling?: boolean;
  /** Runs when the entry animation has ended. */
  onOpened?: () => void;
  /** An overlay that opens above this sheet must be among its children. */
  children: ReactNode;
};

const Sheet = ({
  overlay,
  title,
  hasChanges = false,
  footer,
  hasOwnScrolling = false,
  onOpened,
  children,
}: SheetProps) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);
  const dismissSheet = (): void =>
    hasChanges ? setIsDiscardDialogOpen(true) : overlay.close();

  return (
    <ModalLayer
      overlay={overlay}
      position="bottom"
      onDismiss={dismissSheet}
      onOpened={onOpened}>
      <View
        style={[
          styles.sheet,
          hasOwnScrolling && styles.fullHeight,
          !footer && {paddingBottom: insets.bottom},
        ]}>
        <View style={styles.header}>
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={2}
            style={styles.title}>
            {title}
          </AppText>
          <IconButton icon={X} label="Close" onPress={dismissSheet} />
        </View>
        {hasOwnScrolling ? (
          children
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        {footer && <PinnedFooter>{footer}</PinnedFooter>}
      </View>
      {isDiscardDialogOpen && (
        <DiscardDialog
          onDiscard={overlay.close}
          onClose={() => setIsDiscardDialogOpen(false)}
        />
      )}
    </ModalLayer>
  );
};

export default Sheet;

const useStyles = createThemedStyles(colors => ({
  sheet: {
    ...CONTENT_COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  fullHeight: {flex: 1},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  title: {flex: 1},
  content: {gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs},
}));
