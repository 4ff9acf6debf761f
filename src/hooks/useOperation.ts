import {useRef, useState} from 'react';
import type {ApiErrorCode} from '../api/errors';
import type {Saga} from '../store/effects';
import {useAppStore} from '../store/hooks';
import {catchApiError, type Result} from '../store/requests';
import {getErrorText} from '../utils/errorText';
import {showErrorToast} from '../utils/toast';

/** The user cancelled, or the session or workspace has ended and the next screen says so. */
const SILENT_CODES: ApiErrorCode[] = [
  'aborted',
  'unauthorized',
  'workspace_not_found',
];

type Operation<Args extends unknown[], Value> = {
  run: (...args: Args) => Promise<Result<Value>>;
  isRunning: boolean;
};

/**
 * Runs a saga for a user's action. A failure shows a toast unless the caller words it itself
 * (`handledCodes`). A call during a run, such as a double tap, joins that run.
 */
export const useOperation = <Args extends unknown[], Value>(
  saga: (...args: Args) => Saga<Value>,
  handledCodes: ApiErrorCode[] = [],
): Operation<Args, Value> => {
  const store = useAppStore();
  const [isRunning, setIsRunning] = useState(false);
  const pendingResult = useRef<Promise<Result<Value>> | null>(null);

  const runSaga = async (args: Args): Promise<Result<Value>> => {
    setIsRunning(true);
    try {
      const result = await store.runSaga(() => catchApiError(saga(...args)));
      if (
        !result.ok &&
        ![...SILENT_CODES, ...handledCodes].includes(result.error.code)
      ) {
        showErrorToast(getErrorText(result.error));
      }
      return result;
    } finally {
      pendingResult.current = null;
      setIsRunning(false);
    }
  };

  return {
    run: (...args) => (pendingResult.current ??= runSaga(args)),
    isRunning,
  };
};
