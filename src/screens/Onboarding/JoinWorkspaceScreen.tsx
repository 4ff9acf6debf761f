import {useRef, useState} from 'react';
import {ActivityIndicator} from 'react-native';
import type {ApiErrorCode} from '../../api/errors';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import CodeField, {type CodeFieldRef} from '../../components/fields/CodeField';
import {ROLE_LABELS} from '../../domain/roles';
import type {Member} from '../../domain/types';
import {useOperation} from '../../hooks/useOperation';
import {useTheme} from '../../hooks/useTheme';
import type {ScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';
import {joinWorkspace} from '../../store/memberships/operations';
import {selectUser, selectWorkspaceId} from '../../store/session/selectors';
import {showToast} from '../../utils/toast';
import WelcomeLayout from '../SignIn/WelcomeLayout';

/** Each text follows the code that was entered. */
const REFUSAL_TEXTS: Partial<Record<ApiErrorCode, string>> = {
  invite_not_found: 'doesn’t match any invite. Check the code.',
  invite_expired: 'has expired. Ask the owner for a new code.',
  invite_used: 'has already been used. Ask the owner for a new code.',
};
const REFUSAL_CODES = Object.keys(REFUSAL_TEXTS) as ApiErrorCode[];

/** Without `refusalText`, the request failed and `code` may still be good. */
type Failure = {code: string; refusalText: string | undefined};

const JoinWorkspaceScreen = ({navigation}: ScreenProps<'JoinWorkspace'>) => {
  const {colors} = useTheme();
  const user = useAppSelector(selectUser);
  const activeWorkspaceId = useAppSelector(selectWorkspaceId);
  const joining = useOperation(joinWorkspace, REFUSAL_CODES);
  const codeFieldRef = useRef<CodeFieldRef>(null);
  const [failure, setFailure] = useState<Failure | null>(null);

  const handleJoined = ({workspaceId, role}: Member): void => {
    const wasMember = user?.memberships.some(
      membership => membership.workspaceId === workspaceId,
    );
    showToast(
      wasMember
        ? 'You’re already in this team'
        : `You joined as ${ROLE_LABELS[role].toLowerCase()}`,
    );
    // Another workspace opens on Today by itself.
    if (workspaceId === activeWorkspaceId) {
      navigation.popTo('Tabs', {screen: 'Today'});
    }
  };

  const submitCode = async (code: string): Promise<void> => {
    setFailure(null);
    const result = await joining.run(code);
    if (result.ok) {
      return handleJoined(result.value);
    }
    const refusalText = REFUSAL_TEXTS[result.error.code];
    if (refusalText) {
      codeFieldRef.current?.clear();
    }
    setFailure({code, refusalText});
  };

  return (
    <WelcomeLayout
      title="Join Workspace"
      message="Enter the 6-character invite code that the venue’s owner sent you."
      onBack={navigation.goBack}>
      <CodeField
        ref={codeFieldRef}
        label="Invite code"
        type="alphanumeric"
        onComplete={submitCode}
        error={failure?.refusalText && `${failure.code} ${failure.refusalText}`}
      />
      {failure && !failure.refusalText && (
        <Button label="Try again" onPress={() => submitCode(failure.code)} />
      )}
      {joining.isRunning ? (
        <ActivityIndicator
          accessible
          accessibilityLabel="Joining"
          color={colors.primaryText}
        />
      ) : (
        <AppText variant="detail" color="textMuted" isCentered>
          No code yet? Ask them to invite you.
        </AppText>
      )}
    </WelcomeLayout>
  );
};

export default JoinWorkspaceScreen;
