import type {ReactNode} from 'react';
import {useOperation} from '../../hooks/useOperation';
import {signOut} from '../../store/session/operations';

type SignOutActionProps = {
  /** Renders the control that calls `requestSignOut`. */
  children: (requestSignOut: () => void) => ReactNode;
};

/** The behaviour behind every "Sign out" control. */
const SignOutAction = ({children}: SignOutActionProps) => {
  const signOutOperation = useOperation(signOut);
  return children(signOutOperation.run);
};

export default SignOutAction;
