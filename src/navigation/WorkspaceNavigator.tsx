import MyAssignmentsScreen from '../screens/Assignments/MyAssignmentsScreen';
import BookingDetailScreen from '../screens/BookingDetail/BookingDetailScreen';
import WorkspaceLoader from '../screens/Common/WorkspaceLoader';
import FreeSlotsScreen from '../screens/FreeSlots/FreeSlotsScreen';
import NeedsAttentionScreen from '../screens/NeedsAttention/NeedsAttentionScreen';
import PressedReminderSheet from '../screens/Reminders/PressedReminderSheet';
import ClientBookingsScreen from '../screens/Search/ClientBookingsScreen';
import SearchScreen from '../screens/Search/SearchScreen';
import {SETTINGS_SCREENS} from './settingsScreens';
import {STACK_OPTIONS, Stack} from './stack';
import TabNavigator from './TabNavigator';

/** The screens of the active workspace. */
const WorkspaceNavigator = () => (
  <WorkspaceLoader>
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="BookingDetail" component={BookingDetailScreen} />
      <Stack.Screen name="NeedsAttention" component={NeedsAttentionScreen} />
      <Stack.Screen name="MyAssignments" component={MyAssignmentsScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="FreeSlots" component={FreeSlotsScreen} />
      <Stack.Screen name="ClientBookings" component={ClientBookingsScreen} />
      {SETTINGS_SCREENS}
    </Stack.Navigator>
    <PressedReminderSheet />
  </WorkspaceLoader>
);

export default WorkspaceNavigator;
