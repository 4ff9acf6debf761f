from sqlalchemy import ColumnElement, select

from hallday.blocks.models import Block
from hallday.blocks.schemas import BlockResponse
from hallday.database import build_overlap_filter
from hallday.time_range import TimeRange
from hallday.workspaces.context import WorkspaceContext


async def list_blocks(
    context: WorkspaceContext, *conditions: ColumnElement[bool], limit: int | None = None
) -> list[BlockResponse]:
    rows = await context.session.execute(
        select(Block.__table__)
        .where(Block.workspace_id == context.workspace.id, *conditions)
        .order_by(Block.start, Block.id)
        .limit(limit)
    )
    return [BlockResponse.model_validate(row._asdict()) for row in rows]


async def list_blocks_in_range(
    context: WorkspaceContext, time_range: TimeRange
) -> list[BlockResponse]:
    return await list_blocks(
        context, build_overlap_filter((Block.start, Block.end), (time_range.start, time_range.end))
    )
