import isMatch from 'lodash/isMatch';
import {put} from 'typed-redux-saga';
import type {EventTypeUpdate} from '../../api/schema';
import * as eventTypesApi from '../../api/eventTypes';
import {rowsDeleted, rowsReceived} from '../cache/slice';
import type {Saga} from '../effects';
import {writeToWorkspace} from '../requests';

export function* updateEventType(id: string, changes: EventTypeUpdate): Saga {
  const eventType = yield* writeToWorkspace(
    eventTypesApi.updateEventType,
    id,
    changes,
  );
  yield* put(rowsReceived({eventTypes: [eventType]}));
}

/** A retry returns the event type of the first attempt, so `fields` that differ follow as an edit. */
export function* createEventType(
  id: string,
  fields: Required<EventTypeUpdate>,
): Saga {
  const eventType = yield* writeToWorkspace(eventTypesApi.createEventType, {
    id,
    ...fields,
  });
  yield* put(rowsReceived({eventTypes: [eventType]}));
  if (!isMatch(eventType, fields)) {
    yield* updateEventType(id, fields);
  }
}

export function* deleteEventType(id: string): Saga {
  yield* writeToWorkspace(eventTypesApi.deleteEventType, id);
  yield* put(rowsDeleted([id]));
}
