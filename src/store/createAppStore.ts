import {configureStore, type Store} from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';
import type {PlatformServices} from '../platform/types';
import type {Saga} from './effects';
import {rootReducer, type RootState} from './rootReducer';
import {runRootSaga} from './rootSaga';

export type AppStore = Store<RootState> & {
  runSaga: <Value>(saga: () => Saga<Value>) => Promise<Value>;
  stopSagas: () => void;
};

export const createAppStore = (services: PlatformServices): AppStore => {
  const sagaMiddleware = createSagaMiddleware({context: {services}});
  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      // Both development checks walk the whole cache on every action.
      getDefaultMiddleware({
        thunk: false,
        immutableCheck: false,
        serializableCheck: false,
      }).concat(sagaMiddleware),
  });
  const rootTask = sagaMiddleware.run(runRootSaga);
  return {
    ...store,
    runSaga: saga => sagaMiddleware.run(saga).toPromise(),
    stopSagas: () => rootTask.cancel(),
  };
};
