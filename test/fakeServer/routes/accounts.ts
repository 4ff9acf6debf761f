import {v4 as generateUuid} from 'uuid';
import {DEV_CODE} from '../../../dev/testLogins';
import type {
  CodeRequest,
  CodeVerification,
  TokenResponse,
  UserUpdate,
} from '../../../src/api/schema';
import type {Account, FakeDatabase} from '../FakeDatabase';
import {HttpError, defineRoute, requireAccount} from '../routing';

const getOrCreateAccount = (database: FakeDatabase, email: string): Account => {
  const existingAccount = database.accounts.find(
    account => account.email === email,
  );
  if (existingAccount) {
    return existingAccount;
  }
  const account = {
    id: generateUuid(),
    email,
    displayName: '',
    emailReminders: false,
  };
  database.accounts.push(account);
  return account;
};

export const ACCOUNT_ROUTES = [
  defineRoute<CodeRequest>('POST /auth/code', ({database, body}) => {
    database.emailsWithCode.add(body.email.toLowerCase());
  }),
  defineRoute<CodeVerification>(
    'POST /auth/verify',
    ({database, body}): TokenResponse => {
      const email = body.email.toLowerCase();
      if (body.code !== DEV_CODE || !database.emailsWithCode.delete(email)) {
        throw new HttpError(400, 'invalid_code');
      }
      const token = generateUuid();
      database.accountsByToken.set(token, getOrCreateAccount(database, email));
      return {token};
    },
  ),
  defineRoute('POST /auth/sign-out', ({database, token}) => {
    database.accountsByToken.delete(token);
  }),
  defineRoute('GET /me', request =>
    request.database.getProfile(requireAccount(request)),
  ),
  defineRoute<UserUpdate>('PATCH /me', request =>
    request.database.getProfile(
      Object.assign(requireAccount(request), request.body),
    ),
  ),
];
