from datetime import date
from uuid import UUID, uuid4

from sqlalchemy import select

from hallday.blocks.expansion import WHOLE_DAY, expand_block_ranges, find_first_instant
from hallday.blocks.models import Block
from hallday.blocks.schemas import BlockCreate, DeletionScope
from hallday.bookings.rules import check_space_is_bookable
from hallday.conflicts.errors import ScheduleConflictError
from hallday.conflicts.service import find_block_conflicts
from hallday.errors import InvalidFieldError
from hallday.members.permissions import can_manage_workspace, require_permission
from hallday.spaces.models import Space
from hallday.sync.revisions import add_row, delete_row
from hallday.workspaces.context import WorkspaceContext, get_referenced_row, get_row, list_rows


async def find_repeated_group(context: WorkspaceContext, group_id: UUID) -> list[Block]:
    """Return the blocks that the caller has already created with `group_id`."""
    query = select(Block).where(Block.group_id == group_id).order_by(Block.start)
    blocks = list(await context.session.scalars(query))
    if blocks and blocks[0].created_by != context.member.id:
        raise InvalidFieldError("groupId", f"groupId ({group_id}) is already in use")
    return blocks


def build_daily_blocks(context: WorkspaceContext, fields: BlockCreate) -> list[Block]:
    group_id = fields.group_id or uuid4()
    return [
        Block(
            id=uuid4(),
            group_id=group_id,
            space_id=fields.space_id,
            start=time_range.start,
            end=time_range.end,
            reason=fields.reason,
            created_by=context.member.id,
        )
        for time_range in expand_block_ranges(fields, context.workspace.zone)
    ]


async def filter_free_blocks(
    context: WorkspaceContext, blocks: list[Block], *, skip_conflicts: bool
) -> list[Block]:
    """Raise the first conflict, unless `skip_conflicts` is set and some block has none."""
    conflicts = await find_block_conflicts(context, blocks)
    free_blocks = [block for block, conflict in zip(blocks, conflicts, strict=True) if not conflict]
    first_conflict = next(filter(None, conflicts), None)
    if first_conflict and not (skip_conflicts and free_blocks):
        raise ScheduleConflictError(first_conflict)
    return free_blocks


def merge_adjacent_blocks(blocks: list[Block]) -> list[Block]:
    merged_blocks: list[Block] = []
    for block in blocks:
        if merged_blocks and merged_blocks[-1].end == block.start:
            merged_blocks[-1].end = block.end
        else:
            merged_blocks.append(block)
    return merged_blocks


async def create_blocks(context: WorkspaceContext, fields: BlockCreate) -> list[Block]:
    require_permission(can_manage_workspace(context.member), "block time")
    if fields.group_id and (stored := await find_repeated_group(context, fields.group_id)):
        return stored
    if fields.space_id is not None:
        check_space_is_bookable(
            await get_referenced_row(context, Space, fields.space_id, "spaceId")
        )

    blocks = await filter_free_blocks(
        context, build_daily_blocks(context, fields), skip_conflicts=fields.skip_conflicts
    )
    if fields.start_time is None and fields.weekdays is None:
        blocks = merge_adjacent_blocks(blocks)
    for block in blocks:
        add_row(context, block)
    await context.session.flush()
    return blocks


async def delete_blocks(context: WorkspaceContext, block_id: UUID, scope: DeletionScope) -> None:
    require_permission(can_manage_workspace(context.member), "remove a block")
    target = await get_row(context, Block, block_id)
    condition = Block.group_id == target.group_id if scope == "group" else Block.id == target.id
    for block in await list_rows(context, Block, condition):
        await delete_row(context, block)
    await context.session.flush()


async def delete_block_date(
    context: WorkspaceContext, block_id: UUID, local_date: date
) -> list[Block]:
    require_permission(can_manage_workspace(context.member), "remove a block")
    target = await get_row(context, Block, block_id)
    day_start, day_end = (
        find_first_instant(local_date, wall_time, context.workspace.zone) for wall_time in WHOLE_DAY
    )
    if target.end <= day_start or day_end <= target.start:
        raise InvalidFieldError("date", f"date ({local_date}) is outside block {block_id}")
    remaining_blocks = [
        Block(
            id=uuid4(),
            group_id=target.group_id,
            space_id=target.space_id,
            start=start,
            end=end,
            reason=target.reason,
            created_by=target.created_by,
        )
        for start, end in ((target.start, day_start), (day_end, target.end))
        if start < end
    ]
    await delete_row(context, target)
    for block in remaining_blocks:
        add_row(context, block)
    await context.session.flush()
    return remaining_blocks
