import {defineWorkspaceRoute} from '../routing';
import {filterByRange} from './sync';

export const BLOCK_ROUTES = [
  defineWorkspaceRoute('GET /blocks', ({workspace, query}) =>
    filterByRange(workspace.tables.blocks, {start: query.from, end: query.to}),
  ),
];
