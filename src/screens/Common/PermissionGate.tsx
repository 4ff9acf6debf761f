import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import PadlockIllustration from '../../assets/PadlockIllustration';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import StackScreen from '../../components/StackScreen';
import type {Member} from '../../domain/types';
import {useValueAfterOverlays} from '../../hooks/useOpenOverlays';
import {useWorkspace} from '../../hooks/useWorkspace';

type PermissionGateProps = {
  title: string;
  isPermitted: (member: Member) => boolean;
  /** The whole pushed screen. */
  children: ReactNode;
};

/** Replaces a pushed screen when the member loses the permission for it. */
const PermissionGate = ({
  title,
  isPermitted,
  children,
}: PermissionGateProps) => {
  const navigation = useNavigation();
  const {member} = useWorkspace();
  const isShown = useValueAfterOverlays(isPermitted(member));

  if (isShown) {
    return children;
  }
  return (
    <StackScreen title={title}>
      <EmptyState
        illustration={<PadlockIllustration />}
        title="You no longer have access"
        message="Your role has changed. Ask the owner if you still need this page.">
        <Button label="Go back" onPress={navigation.goBack} />
      </EmptyState>
    </StackScreen>
  );
};

export default PermissionGate;
