import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState} from 'react';
import DiscardDialog from './DiscardDialog';

type DiscardGuardProps = {hasChanges: boolean};

/** Asks before the user leaves a screen whose form has changes. */
const DiscardGuard = ({hasChanges}: DiscardGuardProps) => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasChanges, ({data}) => setBlockedAction(data.action));
  return (
    blockedAction && (
      <DiscardDialog
        onDiscard={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
};

export default DiscardGuard;
