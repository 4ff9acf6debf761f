import type {ReactNode} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {useAppSelector} from '../../store/hooks';
import {selectUserId, selectWorkspaceId} from '../../store/session/selectors';
import CrashScreen from './CrashScreen';

type CrashBoundaryProps = {children: ReactNode};

const CrashBoundary = ({children}: CrashBoundaryProps) => {
  const userId = useAppSelector(selectUserId);
  const workspaceId = useAppSelector(selectWorkspaceId);
  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      resetKeys={[userId, workspaceId]}>
      {children}
    </ErrorBoundary>
  );
};

export default CrashBoundary;
