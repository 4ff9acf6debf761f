import WorkspaceLoader from '../screens/Common/WorkspaceLoader';
import {STACK_OPTIONS, Stack} from './stack';
import TabNavigator from './TabNavigator';

/** The screens of the active workspace. */
const WorkspaceNavigator = () => (
  <WorkspaceLoader>
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
    </Stack.Navigator>
  </WorkspaceLoader>
);

export default WorkspaceNavigator;
