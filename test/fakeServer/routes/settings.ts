/** Business details, spaces and event types. */
import type {
  EventTypeCreate,
  EventTypeUpdate,
  SpaceUpdate,
  WorkspaceUpdate,
} from '../../../src/api/schema';
import {isActiveBooking} from '../../../src/domain/conflicts';
import {
  canAdministerWorkspace,
  canManageWorkspace,
} from '../../../src/domain/permissions';
import type {Booking, Space} from '../../../src/domain/types';
import {buildSpace, buildSyncedRow} from '../../support/factories';
import {
  HttpError,
  defineWorkspaceRoute,
  requirePermission,
  requireRow,
} from '../routing';

export const isUpcomingBooking = (booking: Booking): boolean =>
  isActiveBooking(booking) && Date.parse(booking.end) > Date.now();

export const SETTINGS_ROUTES = [
  defineWorkspaceRoute<WorkspaceUpdate>(
    'PATCH',
    ({workspace, member, body}) => {
      requirePermission(canAdministerWorkspace(member));
      return workspace.updateDetails(body);
    },
  ),
  defineWorkspaceRoute('DELETE', ({database, workspace, member}) => {
    requirePermission(canAdministerWorkspace(member));
    database.workspaces = database.workspaces.filter(
      other => other !== workspace,
    );
  }),
  defineWorkspaceRoute<Partial<Space>>(
    'POST /spaces',
    ({workspace, member, body}) => {
      requirePermission(canAdministerWorkspace(member));
      const space = buildSpace({
        ...body,
        sortIndex: workspace.tables.spaces.length,
      });
      return (
        workspace.findRow('spaces', space.id) ??
        workspace.saveRow('spaces', space)
      );
    },
  ),
  defineWorkspaceRoute<SpaceUpdate>(
    'PATCH /spaces/:spaceId',
    ({workspace, member, params, body}) => {
      requirePermission(canAdministerWorkspace(member));
      const space = requireRow(workspace, 'spaces', params.spaceId);
      if (
        body.archived &&
        workspace.tables.spaces.every(
          other => other === space || other.archived,
        )
      ) {
        throw new HttpError(409, 'last_active_space');
      }
      return workspace.saveRow('spaces', {...space, ...body});
    },
  ),
  defineWorkspaceRoute(
    'GET /spaces/:spaceId/future-booking-count',
    ({workspace, params}) => ({
      count: workspace.tables.bookings.filter(
        booking =>
          booking.spaceId === params.spaceId && isUpcomingBooking(booking),
      ).length,
    }),
  ),
  defineWorkspaceRoute<EventTypeCreate>(
    'POST /event-types',
    ({workspace, member, body}) => {
      requirePermission(canManageWorkspace(member));
      const row = buildSyncedRow();
      const id = body.id ?? row.id;
      return (
        workspace.findRow('eventTypes', id) ??
        workspace.saveRow('eventTypes', {...row, id, name: body.name})
      );
    },
  ),
  defineWorkspaceRoute<EventTypeUpdate>(
    'PATCH /event-types/:id',
    ({workspace, member, params, body}) => {
      requirePermission(canManageWorkspace(member));
      return workspace.saveRow('eventTypes', {
        ...requireRow(workspace, 'eventTypes', params.id),
        ...body,
      });
    },
  ),
  defineWorkspaceRoute(
    'DELETE /event-types/:id',
    ({workspace, member, params}) => {
      requirePermission(canManageWorkspace(member));
      workspace.tables.bookings
        .filter(booking => booking.eventTypeId === params.id)
        .forEach(booking =>
          workspace.saveRow('bookings', {...booking, eventTypeId: null}),
        );
      workspace.deleteRow('eventTypes', params.id);
    },
  ),
];
