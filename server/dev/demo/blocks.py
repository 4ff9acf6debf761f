"""The demo venue's closures, and a timed block today."""

from datetime import date

from dev.demo.schedule import list_closures
from hallday.blocks.schemas import BlockCreate
from hallday.blocks.service import create_blocks
from hallday.spaces.models import Space
from hallday.workspaces.context import WorkspaceContext, list_rows


async def create_demo_blocks(context: WorkspaceContext, today: date) -> None:
    space_ids = {space.name: space.id for space in await list_rows(context, Space)}
    closures = [
        BlockCreate(
            space_id=space_ids[closure.space_name] if closure.space_name else None,
            start_date=closure.dates[0],
            end_date=closure.dates[-1],
            reason=closure.reason,
        )
        for closure in list_closures(today)
    ]
    stage_setup = BlockCreate(
        space_id=space_ids["Main Hall"],
        start_date=today,
        end_date=today,
        start_time="11:00",
        end_time="13:00",
        reason="Stage set-up",
    )
    for fields in [*closures, stage_setup]:
        await create_blocks(context, fields)
