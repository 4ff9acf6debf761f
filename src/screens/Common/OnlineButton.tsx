import type {ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/Button';
import DisabledReason from '../../components/DisabledReason';
import {SPACING} from '../../constants/theme';
import {selectIsOffline} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';

type OnlineButtonProps = ComponentProps<typeof Button> & {
  offlineReason?: string;
};

/** A button for a write that needs the server. Offline it is disabled and says why. */
const OnlineButton = ({
  offlineReason = 'This needs a connection.',
  isDisabled,
  style,
  ...buttonProps
}: OnlineButtonProps) => {
  const isOffline = useAppSelector(selectIsOffline);
  return (
    <View style={[styles.container, style]}>
      <Button {...buttonProps} isDisabled={isDisabled || isOffline} />
      {isOffline && <DisabledReason text={offlineReason} />}
    </View>
  );
};

export default OnlineButton;

const styles = StyleSheet.create({
  container: {gap: SPACING.sm},
});
