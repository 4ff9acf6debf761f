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
 * Runs every attempt of a create with one `id`, so that a retry makes no duplicate. `isChanged`
 * tells `saga` that an earlier attempt with other `fields` may have been saved.
 */
export const useCreation = <Fields, Value>(
  saga: (id: string, fields: Fields, isChanged: boolean) => Saga<Value>,
): Creation<Fields, Value> => {
  const operation = useOperation(saga);
  const [id] = useState(() => generateUuid());
  const unconfirmedAttempts = useRef<Fields[]>([]);

  const save = async (fields: Fields): Promise<Result<Value>> => {
    const isChanged = unconfirmedAttempts.current.some(
      attempt => !isEqual(attempt, fields),
    );
    const result = await operation.run(id, fields, isChanged);
    if (!result.ok && !isRefusal(result.error)) {
      unconfirmedAttempts.current.push(fields);
    }
    return result;
  };

  return {id, save, isRunning: operation.isRunning};
};
