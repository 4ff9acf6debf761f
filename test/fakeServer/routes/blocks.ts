import {v4 as generateUuid} from 'uuid';
import type {BlockCreate} from '../../../src/api/schema';
import {
  findBlockConflicts,
  getRuleInterval,
} from '../../../src/domain/calendar/blockRules';
import {canManageWorkspace} from '../../../src/domain/permissions';
import {
  mergeIntervals,
  parseInterval,
  serializeInterval,
  type Interval,
} from '../../../src/domain/time/intervals';
import {getDayInterval} from '../../../src/domain/time/zonedTime';
import type {Block} from '../../../src/domain/types';
import {buildBlock} from '../../support/factories';
import type {FakeWorkspace} from '../FakeWorkspace';
import {
  HttpError,
  defineWorkspaceRoute,
  requirePermission,
  requireRow,
} from '../routing';
import {filterByRange} from './sync';

const listGroup = (workspace: FakeWorkspace, groupId: string) =>
  workspace.tables.blocks.filter(block => block.groupId === groupId);

const saveCopies = (
  workspace: FakeWorkspace,
  template: Block,
  intervals: Interval[],
) =>
  intervals
    .filter(({start, end}) => start < end)
    .map(interval =>
      workspace.saveRow('blocks', {
        ...template,
        ...serializeInterval(interval),
        id: generateUuid(),
      }),
    );

export const BLOCK_ROUTES = [
  defineWorkspaceRoute('GET /blocks', ({workspace, query}) =>
    filterByRange(workspace.tables.blocks, {start: query.from, end: query.to}),
  ),
  defineWorkspaceRoute<BlockCreate>(
    'POST /blocks',
    ({workspace, member, body}) => {
      requirePermission(canManageWorkspace(member));
      const groupId = body.groupId ?? generateUuid();
      const storedBlocks = listGroup(workspace, groupId);
      if (storedBlocks.length > 0) {
        return storedBlocks;
      }
      const {timeZone} = workspace.details;
      const {bookings, freeDates} = findBlockConflicts(
        body,
        workspace.tables.bookings,
        timeZone,
      );
      if (
        bookings.length > 0 &&
        !(body.skipConflicts && freeDates.length > 0)
      ) {
        throw new HttpError(409, 'schedule_conflict', {
          conflict: {kind: 'booking', item: bookings[0]},
        });
      }
      const intervals = freeDates.map(date =>
        getRuleInterval(body, date, timeZone),
      );
      return saveCopies(
        workspace,
        buildBlock({
          groupId,
          spaceId: body.spaceId ?? null,
          reason: body.reason,
          createdBy: member.id,
        }),
        body.startTime || body.weekdays ? intervals : mergeIntervals(intervals),
      );
    },
  ),
  defineWorkspaceRoute(
    'DELETE /blocks/:blockId',
    ({workspace, member, params, query}) => {
      requirePermission(canManageWorkspace(member));
      const block = requireRow(workspace, 'blocks', params.blockId);
      const blocks =
        query.scope === 'group' ? listGroup(workspace, block.groupId) : [block];
      blocks.forEach(({id}) => workspace.deleteRow('blocks', id));
    },
  ),
  defineWorkspaceRoute(
    'DELETE /blocks/:blockId/dates/:date',
    ({workspace, member, params}) => {
      requirePermission(canManageWorkspace(member));
      const block = requireRow(workspace, 'blocks', params.blockId);
      const {start, end} = parseInterval(block);
      const day = getDayInterval(params.date, workspace.details.timeZone);
      workspace.deleteRow('blocks', block.id);
      return saveCopies(workspace, block, [
        {start, end: day.start},
        {start: day.end, end},
      ]);
    },
  ),
];
