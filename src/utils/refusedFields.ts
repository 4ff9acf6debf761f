import type {FieldValues, Path, UseFormReturn} from 'react-hook-form';
import type {Result} from '../store/requests';

const EMAIL_TEXT = 'That email address can’t be used. Check how it’s spelt.';
const TEXT_BY_FIELD: Record<string, string | undefined> = {
  email: EMAIL_TEXT,
  clientEmail: EMAIL_TEXT,
  memberId: 'They’re no longer in the team. Choose someone else.',
  timeZone: 'Hallday doesn’t know this time zone. Choose a nearby city.',
  currency: 'Hallday doesn’t know this currency. Choose another.',
};
const DEFAULT_TEXT = 'This can’t be saved. Check it and try again.';

/** Shows an error beside each field of `form` that the server refused. */
export const markRefusedFields = <Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  result: Result<unknown>,
): void => {
  for (const {field} of result.ok ? [] : result.error.fieldErrors) {
    const name = field as Path<Values>;
    if (form.getValues(name) !== undefined) {
      form.setError(
        name,
        {message: TEXT_BY_FIELD[field] ?? DEFAULT_TEXT},
        {shouldFocus: true},
      );
    }
  }
};
