"""Base classes of the API's request and response models."""

from typing import Any
from uuid import UUID

from pydantic import AliasGenerator, BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

# The default of a PATCH field. Pydantic does not validate defaults, so the field may be omitted
# while an explicit null is refused unless the field's type allows it.
OMITTED: Any = None


class RequestModel(BaseModel):
    """Reads camelCase JSON. An unknown field is an error, so that a misspelt one loses no data."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, extra="forbid")


class ResponseModel(BaseModel):
    """Reads ORM objects and row mappings by attribute name, and writes camelCase JSON."""

    model_config = ConfigDict(
        alias_generator=AliasGenerator(serialization_alias=to_camel),
        serialize_by_alias=True,
        from_attributes=True,
    )


class SyncedRowResponse(ResponseModel):
    """A client keeps whichever copy of a row has the higher `revision`."""

    id: UUID
    workspace_id: UUID
    revision: int
