from typing import Annotated
from uuid import UUID

from fastapi import Path

from hallday.blocks import queries, service
from hallday.blocks.schemas import BlockCreate, BlockResponse, DeletionScope
from hallday.conflicts.errors import CONFLICT_RESPONSES
from hallday.fields import LocalDate
from hallday.time_range import RequestedRange
from hallday.workspaces.dependencies import ReadContext, WriteContext, create_workspace_router

router = create_workspace_router("blocks")

BlockId = Annotated[UUID, Path(alias="blockId")]


@router.get("/blocks")
async def list_blocks(context: ReadContext, time_range: RequestedRange) -> list[BlockResponse]:
    """List the blocks that overlap the range, by start time."""
    return await queries.list_blocks_in_range(context, time_range)


@router.post("/blocks", status_code=201, responses=CONFLICT_RESPONSES)
async def create_blocks(body: BlockCreate, context: WriteContext) -> list[BlockResponse]:
    """Create one block for consecutive whole days, or one a date with times or `weekdays`.

    A repeat with the same `groupId` returns the stored blocks.
    """
    blocks = await service.create_blocks(context, body)
    return [BlockResponse.model_validate(block) for block in blocks]


@router.delete("/blocks/{blockId}", status_code=204)
async def delete_block(
    block_id: BlockId, context: WriteContext, scope: DeletionScope = "block"
) -> None:
    """Remove the block or, with `scope=group`, every block that shares its `groupId`."""
    await service.delete_blocks(context, block_id, scope)


@router.delete("/blocks/{blockId}/dates/{date}")
async def delete_block_date(
    block_id: BlockId, date: LocalDate, context: WriteContext
) -> list[BlockResponse]:
    """Replace the block with its parts before and after `date`, and return those parts."""
    blocks = await service.delete_block_date(context, block_id, date)
    return [BlockResponse.model_validate(block) for block in blocks]
