import CreateWorkspaceScreen from '../screens/Onboarding/CreateWorkspaceScreen';
import GetStartedScreen from '../screens/Onboarding/GetStartedScreen';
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
    {stage === 'needsWorkspace' && (
      <>
        <Stack.Screen name="GetStarted" component={GetStartedScreen} />
        <Stack.Screen
          name="CreateWorkspace"
          component={CreateWorkspaceScreen}
        />
      </>
    )}
  </Stack.Navigator>
);

export default WelcomeNavigator;
