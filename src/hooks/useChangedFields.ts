import pick from 'lodash/pick';
import {useRef} from 'react';
import {pickChangedFields} from '../domain/changedFields';

/**
 * Returns a `pickChangedFields` that also picks every field of its earlier calls, since an earlier
 * attempt may have been saved although its response was lost.
 */
export const useChangedFields = (): typeof pickChangedFields => {
  const sentNames = useRef<string[]>([]);
  return (fields, original) => {
    const changes = {
      ...pick(fields, sentNames.current),
      ...pickChangedFields(fields, original),
    };
    sentNames.current = Object.keys(changes);
    return changes;
  };
};
