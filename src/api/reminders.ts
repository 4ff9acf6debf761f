import {readBody, type ApiClient} from './client';
import type {ReminderCreate, ReminderResponse, ReminderUpdate} from './schema';

/** Every open reminder and the most recently completed ones, from all of the user's workspaces. */
export const listReminders = (client: ApiClient): Promise<ReminderResponse[]> =>
  readBody(client.get('/me/reminders'));

export const createReminder = (
  client: ApiClient,
  workspaceId: string,
  body: ReminderCreate,
): Promise<ReminderResponse> =>
  readBody(client.post(`/workspaces/${workspaceId}/reminders`, body));

export const updateReminder = (
  client: ApiClient,
  workspaceId: string,
  reminderId: string,
  body: ReminderUpdate,
): Promise<ReminderResponse> =>
  readBody(
    client.patch(`/workspaces/${workspaceId}/reminders/${reminderId}`, body),
  );

export const deleteReminder = (
  client: ApiClient,
  workspaceId: string,
  reminderId: string,
): Promise<void> =>
  readBody(client.delete(`/workspaces/${workspaceId}/reminders/${reminderId}`));
