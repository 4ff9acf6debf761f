from typing import Annotated
from uuid import UUID

from fastapi import Path

SpaceId = Annotated[UUID, Path(alias="spaceId")]
