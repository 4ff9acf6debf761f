import pickBy from 'lodash/pickBy';

/** An edit sends only these, so that it keeps what a teammate has changed in other fields. */
export const pickChangedFields = <Fields extends object>(
  fields: Fields,
  original: NoInfer<Partial<Fields>>,
): Partial<Fields> =>
  pickBy(fields, (value, name) => value !== original[name as keyof Fields]);
