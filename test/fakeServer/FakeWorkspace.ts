import mapValues from 'lodash/mapValues';
import type {
  ChangesResponse,
  InviteResponse,
  ReminderResponse,
} from '../../src/api/schema';
import type {Workspace} from '../../src/domain/types';

export type Tables = Omit<
  ChangesResponse,
  'revision' | 'workspace' | 'deletedIds'
>;
export type Row<Table extends keyof Tables> = Tables[Table][number];

type SyncedRow = {id: string; revision: number};

/** One workspace's rows. A test changes them through these methods to act as a teammate. */
export class FakeWorkspace {
  tables: Tables = {
    spaces: [],
    members: [],
    workers: [],
    eventTypes: [],
    bookings: [],
    blocks: [],
  };
  invites: InviteResponse[] = [];
  reminders: ReminderResponse[] = [];
  purgedRevision = 0;
  private tombstones: SyncedRow[] = [];

  constructor(public details: Workspace) {}

  updateDetails(changes: Partial<Workspace> = {}): Workspace {
    this.details = {
      ...this.details,
      ...changes,
      revision: this.details.revision + 1,
    };
    return this.details;
  }

  findRow<Table extends keyof Tables>(
    table: Table,
    id: string,
  ): Row<Table> | undefined {
    const rows: Row<Table>[] = this.tables[table];
    return rows.find(row => row.id === id);
  }

  saveRow<Table extends keyof Tables>(
    table: Table,
    row: Row<Table>,
  ): Row<Table> {
    const savedRow = {
      ...row,
      workspaceId: this.details.id,
      revision: this.updateDetails().revision,
    };
    this.tables = {
      ...this.tables,
      [table]: [...this.listOtherRows(table, row.id), savedRow],
    };
    this.tombstones = this.tombstones.filter(
      tombstone => tombstone.id !== row.id,
    );
    return savedRow;
  }

  deleteRow(table: keyof Tables, id: string): void {
    this.tables = {...this.tables, [table]: this.listOtherRows(table, id)};
    this.tombstones.push({id, revision: this.updateDetails().revision});
  }

  getChanges(since: number): ChangesResponse {
    const isChanged = (row: SyncedRow) => row.revision > since;
    return {
      ...(mapValues(this.tables, (rows: SyncedRow[]) =>
        rows.filter(isChanged),
      ) as Tables),
      revision: this.details.revision,
      workspace: isChanged(this.details) ? this.details : null,
      deletedIds: this.tombstones
        .filter(isChanged)
        .map(tombstone => tombstone.id),
    };
  }

  private listOtherRows(table: keyof Tables, id: string): SyncedRow[] {
    const rows: SyncedRow[] = this.tables[table];
    return rows.filter(row => row.id !== id);
  }
}
