"""A list costs a fixed number of statements, however many rows it has."""

import pytest

from tests.support.clients import read_json
from tests.support.factories import JUNE, add_member, create_booking, get_changes, get_revision
from tests.support.statements import record_statements

ACCESS_STATEMENT_COUNT = 2


@pytest.fixture
def booking_id(owner, database):
    """Give each list several rows, and return one of the bookings."""
    for hour in (10, 11, 12):
        booking = create_booking(owner, f"{hour}:00", f"{hour}:30", totalPrice="500")
        worker = read_json(
            owner.post("/workers", json={"name": f"Worker {hour}", "memberId": owner.member_id})
        )
        date = f"2027-06-{hour + 10}"
        reminder = {"title": "Call", "dueAt": booking["start"], "bookingId": booking["id"]}
        for path, body in [
            (f"/bookings/{booking['id']}/assignments", {"workerId": worker["id"]}),
            ("/blocks", {"startDate": date, "endDate": date, "reason": "Painting"}),
            ("/reminders", reminder),
        ]:
            read_json(owner.post(path, json=body))
        read_json(
            owner.account.post(
                "/invites", json={"workspaceId": owner.workspace_id, "role": "staff"}
            )
        )
    add_member(database, owner, "staff")
    for file_name in ("menu.pdf", "contract.pdf"):
        read_json(
            owner.post(
                f"/bookings/{booking['id']}/attachments", files={"file": (file_name, b"%PDF-1.7")}
            )
        )
    return booking["id"]


# The path, its query parameters, and its statements after the access check.
LIST_ROUTES = [
    ("/bookings", JUNE, 1),
    ("/blocks", JUNE, 1),
    ("/snapshot", {}, 6),
    ("/changes", {"since": 1}, 7),
    ("/bookings/search", {"query": "priya"}, 3),
    ("/clients", {"query": "priya"}, 3),
    ("/clients/bookings", {"clientName": "Priya Nair"}, 3),
    ("/reports", JUNE, 1),
    ("/due-balances", {"before": JUNE["to"]}, 1),
    ("/activity", {}, 1),
    ("/assignments", {}, 3),
    ("/bookings/{booking_id}/history", {}, 2),
    ("/bookings/{booking_id}/attachments", {}, 2),
    ("/exports", {"format": "csv", **JUNE}, 3),
    ("/reminders", {}, 1),
    ("/spaces", {}, 1),
    ("/event-types", {}, 1),
    ("/workers", {}, 1),
    ("/members", {}, 1),
    ("/invites", {}, 1),
]


def test_each_list_route_has_a_fixed_statement_count(owner, services, booking_id):
    counts = {}
    for path, parameters, _ in LIST_ROUTES:
        with record_statements(services) as statements:
            owner.get(path.format(booking_id=booking_id), params=parameters).raise_for_status()
        counts[path] = len(statements) - ACCESS_STATEMENT_COUNT

    assert counts == {path: expected_count for path, _, expected_count in LIST_ROUTES}


def test_poll_without_changes_only_checks_access(owner, services):
    revision = get_revision(owner)

    with record_statements(services) as statements:
        get_changes(owner, revision)

    assert len(statements) == ACCESS_STATEMENT_COUNT
