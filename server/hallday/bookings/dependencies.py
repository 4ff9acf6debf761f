from typing import Annotated
from uuid import UUID

from fastapi import Path

BookingId = Annotated[UUID, Path(alias="bookingId")]
