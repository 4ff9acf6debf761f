"""Requests that change a booking. Each sends the `version` of the booking that it is given."""

from tests.support.clients import read_json


def patch_booking(member, booking, **fields):
    body = {"version": booking["version"], **fields}
    return member.patch(f"/bookings/{booking['id']}", json=body)


def edit_booking(member, booking, **fields):
    return read_json(patch_booking(member, booking, **fields))


def post_action(member, booking, action, **fields):
    body = {"version": booking["version"], **fields}
    return member.post(f"/bookings/{booking['id']}/{action}", json=body)


def run_action(member, booking, action, **fields):
    return read_json(post_action(member, booking, action, **fields))


def run_actions(member, booking, actions):
    for action in actions:
        booking = run_action(member, booking, action)
    return booking


def request_deletion(member, booking):
    return member.delete(f"/bookings/{booking['id']}", params={"version": booking["version"]})


def delete_booking(member, booking):
    return read_json(request_deletion(member, booking))


def reload_booking(member, booking):
    return read_json(member.get(f"/bookings/{booking['id']}"))


def list_history(member, booking):
    return read_json(member.get(f"/bookings/{booking['id']}/history"))


def get_last_changes(member, booking):
    """Return the newest history entry's `(oldValue, newValue)` pairs by field."""
    changes = list_history(member, booking)[0]["changes"]
    return {change["field"]: (change["oldValue"], change["newValue"]) for change in changes}


def get_conflicting_item(response):
    assert (response.status_code, response.json()["code"]) == (409, "schedule_conflict")
    return response.json()["conflict"]["item"]
