import {useState, type ReactNode} from 'react';
import ConfirmDialog from '../../components/overlays/ConfirmDialog';
import {formatCount} from '../../domain/text';
import {useOperation} from '../../hooks/useOperation';
import {useAppSelector} from '../../store/hooks';
import {selectUnsyncedIds} from '../../store/reminders/selectors';
import {signOut} from '../../store/session/operations';

type SignOutActionProps = {
  /** Renders the control that calls `requestSignOut`. */
  children: (requestSignOut: () => void) => ReactNode;
};

/** The behaviour behind every "Sign out" control. */
const SignOutAction = ({children}: SignOutActionProps) => {
  const signOutOperation = useOperation(signOut);
  const unsyncedCount = useAppSelector(state => selectUnsyncedIds(state).size);
  // Fixed when the warning opens, since the queue may drain behind it.
  const [warnedCount, setWarnedCount] = useState(0);
  return (
    <>
      {children(() =>
        unsyncedCount > 0
          ? setWarnedCount(unsyncedCount)
          : signOutOperation.run(),
      )}
      {warnedCount > 0 && (
        <ConfirmDialog
          title="Sign out before syncing?"
          message={`Your changes to ${formatCount(warnedCount, 'reminder')} haven’t synced yet. If you sign out now, they’ll be lost.`}
          confirmLabel="Sign out anyway"
          cancelLabel="Stay signed in"
          onConfirm={signOutOperation.run}
          onClose={() => setWarnedCount(0)}
        />
      )}
    </>
  );
};

export default SignOutAction;
