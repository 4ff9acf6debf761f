"""Matches a file's event type names to the workspace's, and collects the new ones."""

from collections.abc import Sequence
from uuid import uuid4

from hallday.event_types.models import EventType
from hallday.event_types.service import MAX_EVENT_TYPE_COUNT
from hallday.imports.drafts import Draft
from hallday.imports.errors import InvalidRowError
from hallday.imports.space_matching import normalize_name


class EventTypeIndex:
    def __init__(self, stored_types: Sequence[EventType]) -> None:
        self.stored_types = {normalize_name(item.name): item for item in stored_types}
        self.new_types: dict[str, EventType] = {}
        self.max_new_count = MAX_EVENT_TYPE_COUNT - len(stored_types)

    def assign_event_type(self, draft: Draft) -> None:
        if draft.event_type_name is None:
            return
        key = normalize_name(draft.event_type_name)
        if key in self.stored_types:
            draft.booking.event_type_id = self.stored_types[key].id
            return
        if key not in self.new_types:
            if len(self.new_types) >= self.max_new_count:
                draft.mark_invalid(InvalidRowError("too_many_event_types", "eventType"))
                return
            self.new_types[key] = EventType(id=uuid4(), name=draft.event_type_name)
        draft.booking.event_type_id = self.new_types[key].id
        draft.adjustments.append("event_type_created")
