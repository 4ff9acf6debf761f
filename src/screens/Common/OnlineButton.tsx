import type {ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/Button';
import DisabledReason from '../../components/DisabledReason';
import {SPACING} from '../../constants/theme';
import {selectIsOffline} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';

type OnlineButtonProps = ComponentProps<typeof Button> & {
  offlineReason?: string;
  /** Disables the button for another cause, which may be scrolled out of view. */
  disabledReason?: string | null;
};

/** A button for a write that needs the server. Offline it is disabled and says why. */
const OnlineButton = ({
  offlineReason = 'This needs a connection.',
  disabledReason = null,
  isDisabled,
  style,
  ...buttonProps
}: OnlineButtonProps) => {
  const isOffline = useAppSelector(selectIsOffline);
  const reason = isOffline ? offlineReason : disabledReason;
  return (
    <View style={[styles.container, style]}>
      <Button {...buttonProps} isDisabled={isDisabled || reason !== null} />
      {reason !== null && <DisabledReason text={reason} />}
    </View>
  );
};

export default OnlineButton;

const styles = StyleSheet.create({
  container: {gap: SPACING.sm},
});
