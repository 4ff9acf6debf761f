"""Two workspaces that each hold every kind of row, and every kind of caller for the first."""

from dataclasses import dataclass

from tests.support.attachments import create_attachment
from tests.support.booking_requests import delete_booking, run_action
from tests.support.clients import read_json
from tests.support.factories import (
    add_member,
    build_booking_body,
    create_booking,
    create_workspace,
    sign_in,
)
from tests.support.reminders import create_reminder
from tests.support.team import assign_worker, create_invite_code, create_worker, remove_member

WEEKLY_TWICE = {"frequency": "weekly", "occurrenceCount": 2}


@dataclass(frozen=True)
class Scenario:
    """`ids` and `foreign_ids` map the same names to the rows of the first and second workspace."""

    callers: dict
    ids: dict
    foreign_ids: dict


def create_bookings(owner, staff, booking_staff):
    """`staff` creates the default booking, and then loses the permission to book."""
    owner.patch(f"/members/{staff.member_id}", json={"canBook": True})
    booking = create_booking(staff, "01:00", "02:00")
    owner.patch(f"/members/{staff.member_id}", json={"canBook": False})
    series_body = build_booking_body(owner, "02:00", "03:00", recurrence=WEEKLY_TWICE)
    occurrence = read_json(owner.post("/booking-series", json=series_body))["bookings"][0]
    paid = run_action(owner, create_booking(owner, "03:00", "04:00"), "mark-paid")
    cancelled = run_action(owner, create_booking(booking_staff, "04:00", "05:00"), "cancel")
    return {
        "bookingId": booking["id"],
        "seriesId": occurrence["seriesId"],
        "paidBookingId": paid["id"],
        "cancelledStaffBookingId": cancelled["id"],
        "staffBookingId": create_booking(booking_staff, "05:00", "06:00")["id"],
        "deletedStaffBookingId": delete_booking(
            owner, create_booking(booking_staff, "06:00", "07:00")
        )["id"],
    }


def create_rows(owner, staff, booking_staff):
    booking_ids = create_bookings(owner, staff, booking_staff)
    block_body = {"startDate": "2027-06-25", "endDate": "2027-06-25", "reason": "Closed"}
    [block] = read_json(owner.post("/blocks", json=block_body))
    assignment = assign_worker(owner, {"id": booking_ids["bookingId"]}, create_worker(owner))
    return booking_ids | {
        "workspaceId": owner.workspace_id,
        "spaceId": owner.space_ids[0],
        "memberId": staff.member_id,
        "eventTypeId": read_json(owner.get("/event-types"))[0]["id"],
        "workerId": create_worker(owner, "Leo Novak")["id"],
        "assignmentId": assignment["id"],
        "attachmentId": create_attachment(owner, {"id": booking_ids["staffBookingId"]})["id"],
        "blockId": block["id"],
        "date": block_body["startDate"],
        "groupId": block["groupId"],
        "reminderId": create_reminder(owner)["id"],
        "code": create_invite_code(owner),
    }


def create_scenario(client, database):
    owner = create_workspace(sign_in(client))
    members = {
        "owner": owner,
        "manager": add_member(database, owner, "manager"),
        "staff": add_member(database, owner, "staff"),
        "booking_staff": add_member(database, owner, "staff", can_book=True),
        "payment_staff": add_member(database, owner, "staff", can_edit_payments=True),
        "booking_and_payment_staff": add_member(
            database, owner, "staff", can_book=True, can_edit_payments=True
        ),
        "removed_manager": add_member(database, owner, "manager"),
    }
    remove_member(owner, members["removed_manager"])
    ids = create_rows(owner, members["staff"], members["booking_staff"])

    # One user owns both workspaces, so only the workspace of a row can cause its refusal.
    foreign_owner = create_workspace(owner.account, name="Other Venue")
    foreign_manager = add_member(database, foreign_owner, "manager")
    foreign_ids = create_rows(foreign_owner, foreign_manager, foreign_manager)

    accounts = {name: member.account for name, member in members.items()}
    callers = accounts | {"foreign_manager": foreign_manager.account, "anonymous": client}
    return Scenario(callers, ids, foreign_ids)
