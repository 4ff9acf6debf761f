"""Creates and reads reminders through the API."""

from tests.support.clients import read_json

# One hour after the start of the tests' clock.
DUE_AT = "2027-06-01T10:00:00Z"


def post_reminder(member, **overrides):
    body = {"title": "Chase the deposit", "dueAt": DUE_AT, **overrides}
    return member.post("/reminders", json=body)


def create_reminder(member, **overrides):
    return read_json(post_reminder(member, **overrides))


def patch_reminder(member, reminder, **fields):
    return member.patch(f"/reminders/{reminder['id']}", json=fields)


def list_reminders(member, **params):
    return read_json(member.get("/reminders", params=params))
