import {v4 as generateUuid} from 'uuid';
import type {
  ReminderCreate,
  ReminderResponse,
  ReminderUpdate,
} from '../../../src/api/schema';
import {sortByDueTime} from '../../../src/domain/reminders/groups';
import {findActiveMember} from '../FakeDatabase';
import type {FakeWorkspace} from '../FakeWorkspace';
import {
  HttpError,
  defineRoute,
  defineWorkspaceRoute,
  requireAccount,
} from '../routing';

/** Drops the link to a deleted booking. */
const buildResponse = (
  workspace: FakeWorkspace,
  reminder: ReminderResponse,
): ReminderResponse => ({
  ...reminder,
  bookingId:
    workspace.findRow('bookings', reminder.bookingId ?? '')?.id ?? null,
});

export const REMINDER_ROUTES = [
  defineRoute('GET /me/reminders', request => {
    const account = requireAccount(request);
    return sortByDueTime(
      request.database.workspaces
        .filter(workspace => findActiveMember(workspace, account))
        .flatMap(workspace =>
          workspace.reminders
            .filter(({userId}) => userId === account.id)
            .map(reminder => buildResponse(workspace, reminder)),
        ),
    );
  }),
  defineWorkspaceRoute<ReminderCreate>(
    'POST /reminders',
    ({workspace, member: {userId, workspaceId}, body}) => {
      const storedReminder = workspace.reminders.find(({id}) => id === body.id);
      if (storedReminder) {
        return buildResponse(workspace, storedReminder);
      }
      const reminder = {
        bookingId: null,
        done: false,
        ...body,
        id: body.id ?? generateUuid(),
        userId: userId!,
        workspaceId,
      };
      workspace.reminders.push(reminder);
      return buildResponse(workspace, reminder);
    },
  ),
  defineWorkspaceRoute<ReminderUpdate>(
    'PATCH /reminders/:id',
    ({workspace, member, params, body}) => {
      const index = workspace.reminders.findIndex(
        ({id, userId}) => id === params.id && userId === member.userId,
      );
      if (index === -1) {
        throw new HttpError(404, 'not_found');
      }
      workspace.reminders[index] = {...workspace.reminders[index], ...body};
      return buildResponse(workspace, workspace.reminders[index]);
    },
  ),
  defineWorkspaceRoute('DELETE /reminders/:id', ({workspace, params}) => {
    workspace.reminders = workspace.reminders.filter(
      ({id}) => id !== params.id,
    );
  }),
];
