import * as calendarFeedApi from '../../api/calendarFeed';
import type {
  CalendarFeedResponse,
  CalendarFeedStatusResponse,
} from '../../api/schema';
import type {Saga} from '../effects';
import {callWorkspaceApi, writeToWorkspace} from '../requests';

export function* loadCalendarFeed(): Saga<CalendarFeedStatusResponse> {
  return yield* callWorkspaceApi(calendarFeedApi.getCalendarFeed);
}

export function* createCalendarFeed(): Saga<CalendarFeedResponse> {
  return yield* writeToWorkspace(calendarFeedApi.createCalendarFeed);
}

export function* revokeCalendarFeed(): Saga {
  yield* writeToWorkspace(calendarFeedApi.revokeCalendarFeed);
}
