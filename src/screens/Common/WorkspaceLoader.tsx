import {useMemo, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import ErrorState from '../../components/ErrorState';
import SkeletonList from '../../components/SkeletonList';
import TabHeader from '../../components/TabHeader';
import {CONTENT_COLUMN, SPACING} from '../../constants/theme';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useOperation} from '../../hooks/useOperation';
import {createThemedStyles} from '../../hooks/useTheme';
import {WorkspaceContext} from '../../hooks/useWorkspace';
import {
  selectCurrentMember,
  selectWorkspace,
} from '../../store/cache/selectors';
import {selectIsOffline} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';
import {refreshWorkspace} from '../../store/sync/operations';
import {selectHasSyncFailed} from '../../store/sync/selectors';
import {OFFLINE_TEXT} from './OfflineBanner';
import WorkspaceExits from './WorkspaceExits';

type WorkspaceLoaderProps = {children: ReactNode};

/** Renders `children` once the active workspace is in the store, from the cache or the server. */
const WorkspaceLoader = ({children}: WorkspaceLoaderProps) => {
  const styles = useStyles();
  const workspace = useAppSelector(selectWorkspace);
  const member = useAppSelector(selectCurrentMember);
  const hasSyncFailed = useAppSelector(selectHasSyncFailed);
  const isOffline = useAppSelector(selectIsOffline);
  const refresh = useOperation(refreshWorkspace);
  const activeWorkspace = useMemo(
    () => workspace && member && {workspace, member},
    [workspace, member],
  );

  // Announced here once, since several screens with a banner are mounted at a time.
  useAnnouncement(activeWorkspace && isOffline ? OFFLINE_TEXT : undefined);

  if (activeWorkspace) {
    return (
      <WorkspaceContext value={activeWorkspace}>{children}</WorkspaceContext>
    );
  }
  return (
    <SafeAreaView edges={['bottom']} style={styles.screen}>
      <TabHeader overline="Hallday" title="Today" />
      <ScrollView contentContainerStyle={styles.content}>
        {hasSyncFailed ? (
          <View style={styles.failure}>
            <ErrorState
              title="Couldn’t load your calendar"
              onRetry={refresh.run}
              isRetrying={refresh.isRunning}
            />
            <WorkspaceExits />
          </View>
        ) : (
          <SkeletonList rowCount={4} />
        )}
      </ScrollView>
    </SafeAreaView>
  );
};

export default WorkspaceLoader;

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {...CONTENT_COLUMN, flexGrow: 1, padding: SPACING.lg},
  failure: {flexGrow: 1},
}));
