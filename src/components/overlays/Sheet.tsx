import X from 'lucide-react-native/icons/x';
import {useState, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {
  CONTENT_COLUMN,
  MAX_PINNED_FONT_SCALE,
  RADIUS,
  SPACING,
} from '../../constants/theme';
import type {Overlay} from '../../hooks/useOverlay';
import {useScrollContentStyle} from '../../hooks/useScrollContentStyle';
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
  const contentStyle = useScrollContentStyle({hasFooter: !!footer});
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);
  const dismissSheet = (): void =>
    hasChanges ? setIsDiscardDialogOpen(true) : overlay.close();

  return (
    <ModalLayer
      overlay={overlay}
      position="bottom"
      onDismiss={dismissSheet}
      onOpened={onOpened}>
      <View style={[styles.sheet, hasOwnScrolling && styles.fullHeight]}>
        <View style={styles.header}>
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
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
            contentContainerStyle={contentStyle}>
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
  // The height of the tallest phone: on a tablet, more would be empty.
  fullHeight: {flex: 1, maxHeight: 880},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  title: {flex: 1},
}));
