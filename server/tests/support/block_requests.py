"""Requests that create and list blocks."""

from tests.support.clients import read_json

YEAR_2027 = {"from": "2027-01-01T00:00:00Z", "to": "2028-01-01T00:00:00Z"}


def post_blocks(member, start_date="2027-06-12", end_date=None, **overrides):
    """Block every space for whole days, unless `overrides` narrow it."""
    body = {
        "spaceId": None,
        "startDate": start_date,
        "endDate": end_date or start_date,
        "reason": "Closed",
        **overrides,
    }
    return member.post("/blocks", json=body)


def create_blocks(member, *dates, **overrides):
    return read_json(post_blocks(member, *dates, **overrides))


def list_blocks(member):
    return read_json(member.get("/blocks", params=YEAR_2027))


def get_ranges(items):
    """Return the UTC start and end of each booking or block, as "MM-DDTHH:MM"."""
    return [(item["start"][5:16], item["end"][5:16]) for item in items]
