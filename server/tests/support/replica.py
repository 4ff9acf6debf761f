"""A client's cache of one workspace, kept the way that the app keeps it."""

from tests.support.clients import read_json
from tests.support.factories import get_changes

TABLE_NAMES = ("bookings", "blocks", "spaces", "members", "workers", "eventTypes")


class Replica:
    def __init__(self, member):
        self.member = member
        self.tables = {name: {} for name in TABLE_NAMES}
        self.apply_response(read_json(member.get("/snapshot")))

    def apply_response(self, response):
        self.revision = response["revision"]
        if response["workspace"] is not None:
            self.workspace = response["workspace"]
        for name, rows_by_id in self.tables.items():
            rows_by_id.update({row["id"]: row for row in response[name]})
            for row_id in response.get("deletedIds", []):
                rows_by_id.pop(row_id, None)

    def load_changes(self):
        self.apply_response(get_changes(self.member, self.revision))

    def get_state(self):
        return {"revision": self.revision, "workspace": self.workspace, **self.tables}
