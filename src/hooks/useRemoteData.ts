import {useEffect, useEffectEvent, useState} from 'react';
import type {ApiError} from '../api/errors';
import {selectRevision} from '../store/cache/selectors';
import {selectIsOffline} from '../store/device/selectors';
import type {Saga} from '../store/effects';
import {useAppSelector, useAppStore} from '../store/hooks';
import {catchApiError} from '../store/requests';

type RemoteData<Value> = {
  /** Undefined until the first response for the current arguments. A failed reload keeps it. */
  data: Value | undefined;
  error: ApiError | undefined;
  reload: () => void;
  /** Shows the result of a write at once, and reloads. */
  updateData: (update: (data: Value | undefined) => Value) => void;
};

type LoadState<Value> = {argsKey: string; data?: Value; error?: ApiError};

/**
 * Reads server data that the cache does not hold. Reloads when `args`, the workspace's revision
 * or the connection changes.
 */
export const useRemoteData = <Args extends unknown[], Value>(
  saga: (...args: Args) => Saga<Value>,
  ...args: Args
): RemoteData<Value> => {
  const store = useAppStore();
  const revision = useAppSelector(selectRevision);
  const isOffline = useAppSelector(selectIsOffline);
  const argsKey = JSON.stringify(args);
  const [reloadCount, setReloadCount] = useState(0);
  const [state, setState] = useState<LoadState<Value>>({argsKey});

  const loadData = useEffectEvent(() =>
    store.runSaga(() => catchApiError(saga(...args))),
  );

  useEffect(() => {
    let isCurrent = true;
    loadData().then(result => {
      if (isCurrent) {
        setState(previous =>
          result.ok
            ? {argsKey, data: result.value}
            : {
                argsKey,
                data: previous.argsKey === argsKey ? previous.data : undefined,
                error: result.error,
              },
        );
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [argsKey, revision, isOffline, reloadCount]);

  const reload = (): void => {
    setState(previous => ({...previous, error: undefined}));
    setReloadCount(count => count + 1);
  };

  const updateData: RemoteData<Value>['updateData'] = update => {
    setState(previous => ({...previous, data: update(previous.data)}));
    reload();
  };

  const {data, error}: LoadState<Value> =
    state.argsKey === argsKey ? state : {argsKey};
  return {data, error, reload, updateData};
};
