import AccessLostScreen from '../screens/Onboarding/AccessLostScreen';
import CreateWorkspaceScreen from '../screens/Onboarding/CreateWorkspaceScreen';
import GetStartedScreen from '../screens/Onboarding/GetStartedScreen';
import JoinWorkspaceScreen from '../screens/Onboarding/JoinWorkspaceScreen';
import CodeScreen from '../screens/SignIn/CodeScreen';
import EmailScreen from '../screens/SignIn/EmailScreen';
import NameScreen from '../screens/SignIn/NameScreen';
import type {SessionStage} from '../store/session/selectors';
import {STACK_OPTIONS, Stack} from './stack';

type WelcomeNavigatorProps = {
  stage: Exclude<SessionStage, 'restoring' | 'ready'>;
};

/** The screens from sign-in to the user's first workspace. */
const WelcomeNavigator = ({stage}: WelcomeNavigatorProps) => (
  <Stack.Navigator screenOptions={STACK_OPTIONS}>
    {stage === 'signedOut' && (
      <>
        <Stack.Screen name="Email" component={EmailScreen} />
        <Stack.Screen name="Code" component={CodeScreen} />
      </>
    )}
    {stage === 'needsName' && (
      <Stack.Screen name="Name" component={NameScreen} />
    )}
    {stage === 'lostAccess' && (
      <Stack.Screen name="AccessLost" component={AccessLostScreen} />
    )}
    {stage === 'needsWorkspace' && (
      <>
        <Stack.Screen name="GetStarted" component={GetStartedScreen} />
        <Stack.Screen
          name="CreateWorkspace"
          component={CreateWorkspaceScreen}
        />
        <Stack.Screen name="JoinWorkspace" component={JoinWorkspaceScreen} />
      </>
    )}
  </Stack.Navigator>
);

export default WelcomeNavigator;
