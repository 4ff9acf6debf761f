import isEqual from 'lodash/isEqual';
import {useRef, useState} from 'react';
import {v4 as generateUuid} from 'uuid';
import type {ApiError} from '../api/errors';
import type {Saga} from '../store/effects';
import type {Result} from '../store/requests';
import {useOperation} from './useOperation';

export type Creation<Fields, Value> = {
  id: string;
  save: (fields: Fields) => Promise<Result<Value>>;
  isRunning: boolean;
};

/** Only a 4xx status proves that nothing was saved. */
const isRefusal = ({status}: ApiError): boolean =>
  status !== null && status >= 400 && status < 500;

/**
 * Runs every attempt of a create with one `id`, so that a retry makes no duplicate.
 * `outdatedAttempts` are the earlier attempts that differ from `fields` and may have been saved.
 */
export const useCreation = <Fields, Value>(
  saga: (id: string, fields: Fields, outdatedAttempts: Fields[]) => Saga<Value>,
): Creation<Fields, Value> => {
  const operation = useOperation(saga);
  const [id] = useState(() => generateUuid());
  const unconfirmedAttempts = useRef<Fields[]>([]);

  const save = async (fields: Fields): Promise<Result<Value>> => {
    const outdatedAttempts = unconfirmedAttempts.current.filter(
      attempt => !isEqual(attempt, fields),
    );
    const result = await operation.run(id, fields, outdatedAttempts);
    if (!result.ok && !isRefusal(result.error)) {
      unconfirmedAttempts.current.push(fields);
    }
    return result;
  };

  return {id, save, isRunning: operation.isRunning};
};
