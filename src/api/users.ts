import {readBody, type ApiClient} from './client';
import type {UserResponse, UserUpdate} from './schema';

export const getProfile = (client: ApiClient): Promise<UserResponse> =>
  readBody(client.get('/me'));

export const updateProfile = (
  client: ApiClient,
  body: UserUpdate,
): Promise<UserResponse> => readBody(client.patch('/me', body));

export const deleteAccount = (client: ApiClient): Promise<void> =>
  readBody(client.delete('/me'));
