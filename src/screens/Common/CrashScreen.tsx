import type {FallbackProps} from 'react-error-boundary';
import {ScrollView} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useDispatch} from 'react-redux';
import RainCloudIllustration from '../../assets/RainCloudIllustration';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import {SPACING} from '../../constants/theme';
import {createThemedStyles} from '../../hooks/useTheme';
import {cacheDiscarded} from '../../store/cache/slice';
import {selectIsOffline} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';
import {syncRequested} from '../../store/sync/slice';
import WorkspaceExits from './WorkspaceExits';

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
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          illustration={<RainCloudIllustration />}
          title="Something went wrong"
          message="Your saved bookings are safe. Start again to carry on.">
          <Button label="Start again" onPress={restartApp} />
        </EmptyState>
        <WorkspaceExits />
      </ScrollView>
    </SafeAreaView>
  );
};

export default CrashScreen;

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {flexGrow: 1, padding: SPACING.lg},
}));
