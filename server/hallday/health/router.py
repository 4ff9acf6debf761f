from typing import Literal

from fastapi import APIRouter
from sqlalchemy import text

from hallday.dependencies import DatabaseSession
from hallday.schemas import ResponseModel

router = APIRouter(tags=["health"])


class HealthResponse(ResponseModel):
    status: Literal["ok"]


@router.get("/health")
async def check_health(session: DatabaseSession) -> HealthResponse:
    await session.execute(text("SELECT 1"))
    return HealthResponse(status="ok")
