import type {ReactElement} from 'react';
import {
  canAdministerWorkspace,
  canManageWorkspace,
} from '../domain/permissions';
import type {Member} from '../domain/types';
import ActivityScreen from '../screens/Activity/ActivityScreen';
import BusinessDetailsScreen from '../screens/BusinessDetails/BusinessDetailsScreen';
import CalendarLinkScreen from '../screens/CalendarLink/CalendarLinkScreen';
import PermissionGate from '../screens/Common/PermissionGate';
import EventTypesScreen from '../screens/EventTypes/EventTypesScreen';
import ExportScreen from '../screens/Export/ExportScreen';
import ImportScreen from '../screens/Import/ImportScreen';
import CreateWorkspaceScreen from '../screens/Onboarding/CreateWorkspaceScreen';
import JoinWorkspaceScreen from '../screens/Onboarding/JoinWorkspaceScreen';
import PersonnelScreen from '../screens/Personnel/PersonnelScreen';
import ProfileScreen from '../screens/Profile/ProfileScreen';
import ReportsScreen from '../screens/Reports/ReportsScreen';
import SpacesScreen from '../screens/Spaces/SpacesScreen';
import TeamScreen from '../screens/Team/TeamScreen';
import {Stack} from './stack';

const createGatedLayout =
  (title: string, isPermitted: (member: Member) => boolean) =>
  ({children}: {children: ReactElement}) => (
    <PermissionGate title={title} isPermitted={isPermitted}>
      {children}
    </PermissionGate>
  );

/** The pages that Settings leads to. */
export const SETTINGS_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="CreateWorkspace" component={CreateWorkspaceScreen} />
    <Stack.Screen name="JoinWorkspace" component={JoinWorkspaceScreen} />
    <Stack.Screen
      name="Spaces"
      component={SpacesScreen}
      layout={createGatedLayout('Spaces', canManageWorkspace)}
    />
    <Stack.Screen
      name="Team"
      component={TeamScreen}
      layout={createGatedLayout('Team', canManageWorkspace)}
    />
    <Stack.Screen
      name="Personnel"
      component={PersonnelScreen}
      layout={createGatedLayout('Personnel', canManageWorkspace)}
    />
    <Stack.Screen
      name="EventTypes"
      component={EventTypesScreen}
      layout={createGatedLayout('Event types', canManageWorkspace)}
    />
    <Stack.Screen
      name="BusinessDetails"
      component={BusinessDetailsScreen}
      layout={createGatedLayout('Business details', canAdministerWorkspace)}
    />
    <Stack.Screen
      name="Reports"
      component={ReportsScreen}
      layout={createGatedLayout('Reports', canManageWorkspace)}
    />
    <Stack.Screen
      name="Activity"
      component={ActivityScreen}
      layout={createGatedLayout('Activity', canManageWorkspace)}
    />
    <Stack.Screen
      name="Import"
      component={ImportScreen}
      layout={createGatedLayout('Import bookings', canManageWorkspace)}
    />
    <Stack.Screen
      name="Export"
      component={ExportScreen}
      layout={createGatedLayout('Export bookings', canManageWorkspace)}
    />
    <Stack.Screen
      name="CalendarLink"
      component={CalendarLinkScreen}
      layout={createGatedLayout('Calendar link', canManageWorkspace)}
    />
  </Stack.Group>
);
