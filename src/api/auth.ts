import {readBody, type ApiClient} from './client';
import type {CodeRequest, CodeVerification, TokenResponse} from './schema';

export const requestCode = (
  client: ApiClient,
  body: CodeRequest,
): Promise<void> => readBody(client.post('/auth/code', body));

export const verifyCode = (
  client: ApiClient,
  body: CodeVerification,
): Promise<TokenResponse> => readBody(client.post('/auth/verify', body));

export const revokeToken = (client: ApiClient): Promise<void> =>
  readBody(client.post('/auth/sign-out'));
