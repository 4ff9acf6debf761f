"""Checks and updates that a workspace's spaces, workers, event types and members share."""

from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, exists, func, or_, select

from hallday.database import SyncedRow
from hallday.errors import InvalidFieldError, LimitReachedError
from hallday.schemas import RequestModel
from hallday.sync.revisions import stamp_row
from hallday.workspaces.context import RowT, WorkspaceContext, list_rows


def check_count_limit(new_count: int, max_count: int, description: str) -> None:
    if new_count > max_count:
        raise LimitReachedError(f"Exceeded the limit of {max_count} {description}")


async def count_rows(
    context: WorkspaceContext, model: type[SyncedRow], *conditions: ColumnElement[bool]
) -> int:
    counts = await context.session.scalars(
        select(func.count()).where(model.workspace_id == context.workspace.id, *conditions)
    )
    return counts.one()


@cache
def build_id_usage_query() -> Select[tuple[bool]]:
    """Built on first use, when every model has been imported."""
    models = SyncedRow.__subclasses__()
    return select(or_(*(exists().where(model.id == bindparam("row_id")) for model in models)))


async def is_id_in_use(context: WorkspaceContext, row_id: UUID) -> bool:
    """Tombstones identify rows by id alone, so an id must be unique across all synced tables."""
    results = await context.session.scalars(build_id_usage_query(), {"row_id": row_id})
    return results.one()


async def find_created_row(
    context: WorkspaceContext, model: type[RowT], row_id: UUID | None
) -> RowT | None:
    """Return the row that an earlier try of a create stored under the client's `row_id`."""
    if row_id is None or not await is_id_in_use(context, row_id):
        return None
    if rows := await list_rows(context, model, model.id == row_id):
        return rows[0]
    raise InvalidFieldError("id", f"id ({row_id}) is already in use")


def apply_changes(target: object, changes: RequestModel) -> None:
    """Copy the fields that the request contains onto `target`."""
    for field, value in changes.model_dump(exclude_unset=True).items():
        setattr(target, field, value)


def update_row(context: WorkspaceContext, row: SyncedRow, changes: RequestModel) -> None:
    apply_changes(row, changes)
    stamp_row(context, row)
