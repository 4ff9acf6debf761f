"""Matches the space names in a file to the workspace's spaces."""

import unicodedata
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from hallday.errors import InvalidFieldError
from hallday.imports.errors import InvalidRowError
from hallday.imports.records import Record
from hallday.imports.schemas import ImportRequest, ImportSpace
from hallday.spaces.models import Space


def normalize_name(name: str) -> str:
    """Ignore case, spacing, the style of apostrophes and a final full stop."""
    text = unicodedata.normalize("NFKC", name).casefold().replace("’", "'")
    return " ".join(text.split()).removesuffix(".")


@dataclass(frozen=True)
class SpaceMatches:
    # The key "" stands for the rows that name no space.
    space_by_name: dict[str, Space | None]
    row_counts: Counter[str]
    # Names that matched no space and fell back to `spaceId`.
    defaulted_names: set[str]

    def get_space(self, name: str) -> Space:
        space = self.space_by_name[name]
        if space is None:
            raise InvalidRowError("unknown_space" if name else "missing_value", "space")
        return space

    def find_space_id(self, name: str) -> UUID | None:
        space = self.space_by_name[name]
        return space.id if space else None

    def list_named_spaces(self) -> list[ImportSpace]:
        return [
            ImportSpace(name=name, row_count=row_count, space_id=self.find_space_id(name))
            for name, row_count in self.row_counts.items()
            if name
        ]


def get_requested_space(spaces: Sequence[Space], space_id: UUID | None, field: str) -> Space | None:
    space = next((space for space in spaces if space.id == space_id), None)
    if space_id is not None and space is None:
        raise InvalidFieldError(
            field, f"{field}: space {space_id} does not exist in this workspace"
        )
    return space


def match_spaces(
    records: list[Record], spaces: Sequence[Space], request: ImportRequest
) -> SpaceMatches:
    """Try `spaceMapping`, then the spaces' names, then `spaceId`."""
    default_space = get_requested_space(spaces, request.space_id, "spaceId")
    active_spaces = [space for space in spaces if not space.archived]
    # Later entries win: an active space over an archived one, and the mapping over both.
    known_spaces: dict[str, Space | None] = {
        normalize_name(space.name): space for space in [*spaces, *active_spaces]
    }
    for name, space_id in (request.space_mapping or {}).items():
        known_spaces[normalize_name(name)] = get_requested_space(spaces, space_id, "spaceMapping")

    row_counts = Counter(record.get_text("space") for record in records)
    keys = {name: normalize_name(name) for name in row_counts if name}
    space_by_name = {name: known_spaces.get(key, default_space) for name, key in keys.items()}
    space_by_name[""] = default_space or (active_spaces[0] if len(active_spaces) == 1 else None)
    defaulted_names = {name for name, key in keys.items() if key not in known_spaces}
    return SpaceMatches(space_by_name, row_counts, defaulted_names)
