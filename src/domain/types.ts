import type {
  BlockConflict,
  BlockResponse,
  BookingConflict,
  BookingResponse,
} from '../api/schema';

export type {
  AssignmentResponse as Assignment,
  BlockResponse as Block,
  BookingResponse as Booking,
  EventTypeResponse as EventType,
  MemberResponse as Member,
  SpaceResponse as Space,
  UserResponse as User,
  WorkerResponse as Worker,
  WorkspaceResponse as Workspace,
} from '../api/schema';

export type Conflict = BookingConflict | BlockConflict;

export type Schedule = {bookings: BookingResponse[]; blocks: BlockResponse[]};
