import {RefreshControl, type RefreshControlProps} from 'react-native';
import {useOperation} from '../../hooks/useOperation';
import {useTheme} from '../../hooks/useTheme';
import {refreshWorkspace} from '../../store/sync/operations';

/** Pull to refresh. On Android the scroll view passes itself in through `props.children`. */
const SyncRefreshControl = (props: Omit<RefreshControlProps, 'refreshing'>) => {
  const {colors} = useTheme();
  const refresh = useOperation(refreshWorkspace);
  return (
    <RefreshControl
      {...props}
      refreshing={refresh.isRunning}
      onRefresh={refresh.run}
      tintColor={colors.primaryText}
      colors={[colors.primaryText]}
      progressBackgroundColor={colors.surface}
    />
  );
};

export default SyncRefreshControl;
