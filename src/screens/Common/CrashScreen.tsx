import type {FallbackProps} from 'react-error-boundary';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import RainCloudIllustration from '../../assets/RainCloudIllustration';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import {createThemedStyles} from '../../hooks/useTheme';
import {cacheDiscarded} from '../../store/cache/slice';
import {selectIsOffline} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';
import {syncRequested} from '../../store/sync/slice';

const CrashScreen = ({resetErrorBoundary}: FallbackProps) => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const isOffline = useAppSelector(selectIsOffline);

  const restartApp = (): void => {
    // A damaged cache would fail the same way again. Offline it is the only copy, so it stays.
    if (!isOffline) {
      dispatch(cacheDiscarded());
      dispatch(syncRequested());
    }
    resetErrorBoundary();
  };

  return (
    <View style={styles.screen}>
      <EmptyState
        illustration={<RainCloudIllustration />}
        title="Something went wrong"
        message="Your saved bookings are safe. Start again to carry on.">
        <Button label="Start again" onPress={restartApp} />
      </EmptyState>
    </View>
  );
};

export default CrashScreen;

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
}));
