/** Workers and their assignments. */
import sortBy from 'lodash/sortBy';
import {v4 as generateUuid} from 'uuid';
import type {AssignmentListUpdate, WorkerUpdate} from '../../../src/api/schema';
import {canManageWorkspace} from '../../../src/domain/permissions';
import type {Worker} from '../../../src/domain/types';
import {buildWorker} from '../../support/teamFactories';
import {defineWorkspaceRoute, requirePermission, requireRow} from '../routing';
import {isUpcomingBooking} from './settings';

export const WORKER_ROUTES = [
  defineWorkspaceRoute<Partial<Worker>>(
    'POST /workers',
    ({workspace, member, body}) => {
      requirePermission(canManageWorkspace(member));
      const worker = buildWorker(body);
      return (
        workspace.findRow('workers', worker.id) ??
        workspace.saveRow('workers', worker)
      );
    },
  ),
  defineWorkspaceRoute<WorkerUpdate>(
    'PATCH /workers/:id',
    ({workspace, member, params, body}) => {
      requirePermission(canManageWorkspace(member));
      return workspace.saveRow('workers', {
        ...requireRow(workspace, 'workers', params.id),
        ...body,
      });
    },
  ),
  defineWorkspaceRoute('DELETE /workers/:id', ({workspace, member, params}) => {
    requirePermission(canManageWorkspace(member));
    for (const booking of workspace.tables.bookings) {
      const assignments = booking.assignments.filter(
        ({workerId}) => workerId !== params.id,
      );
      if (assignments.length < booking.assignments.length) {
        workspace.saveRow('bookings', {...booking, assignments});
      }
    }
    workspace.deleteRow('workers', params.id);
  }),
  defineWorkspaceRoute<AssignmentListUpdate>(
    'PUT /bookings/:bookingId/assignments',
    ({workspace, member, params: {bookingId}, body}) => {
      requirePermission(canManageWorkspace(member));
      return workspace.saveRow('bookings', {
        ...requireRow(workspace, 'bookings', bookingId),
        assignments: body.assignments.map(({workerId, task = null}) => ({
          id: generateUuid(),
          bookingId,
          workerId,
          task,
        })),
      });
    },
  ),
  defineWorkspaceRoute('GET /assignments', ({workspace, member}) =>
    sortBy(
      workspace.tables.bookings.filter(isUpcomingBooking),
      'start',
    ).flatMap(booking =>
      booking.assignments
        .filter(
          ({workerId}) =>
            workspace.findRow('workers', workerId)?.memberId === member.id,
        )
        .map(assignment => ({...assignment, booking})),
    ),
  ),
];
