"""The `limit` and `offset` query parameters of the paged routes."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Query

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200
MAX_OFFSET = 100_000

PageSize = Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)]


@dataclass(frozen=True)
class Page:
    limit: int
    offset: int


async def parse_page(
    limit: PageSize = DEFAULT_PAGE_SIZE, offset: Annotated[int, Query(ge=0, le=MAX_OFFSET)] = 0
) -> Page:
    return Page(limit, offset)


RequestedPage = Annotated[Page, Depends(parse_page)]
