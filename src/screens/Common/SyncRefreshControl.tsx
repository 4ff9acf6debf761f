import {RefreshControl, type RefreshControlProps} from 'react-native';
import {useOperation} from '../../hooks/useOperation';
import {useTheme} from '../../hooks/useTheme';
import type {Saga} from '../../store/effects';
import {refreshWorkspace} from '../../store/sync/operations';

type SyncRefreshControlProps = Omit<RefreshControlProps, 'refreshing'> & {
  saga?: () => Saga;
};

/** Pull to refresh. On Android the scroll view passes itself in through `props.children`. */
const SyncRefreshControl = ({
  saga = refreshWorkspace,
  ...props
}: SyncRefreshControlProps) => {
  const {colors} = useTheme();
  const refresh = useOperation(saga);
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
