from functools import partial

import pytest

from hallday.errors import ServiceUnavailableError
from hallday.jobs.reminder_emails import claim_due_reminders, send_reminder_email
from hallday.mail import Mail
from tests.support.clients import read_json
from tests.support.factories import add_member, create_booking, create_workspace, sign_in
from tests.support.processes import run_simultaneously
from tests.support.reminders import DUE_AT, create_reminder, patch_reminder
from tests.support.team import remove_member

SUBJECT = "Reminder: Chase the deposit"


def set_email_reminders(member, is_enabled):
    read_json(member.account.patch("/me", json={"emailReminders": is_enabled}))


@pytest.fixture
def subscriber(client):
    member = create_workspace(sign_in(client, "jo@example.com"), timeZone="Asia/Kolkata")
    set_email_reminders(member, True)
    return member


@pytest.fixture
def send_emails(run_job, mailer):
    """Run one send job per id, all at once, and return the subjects that were sent."""

    def run_send_jobs(reminder_ids):
        mailer.sent_mails.clear()
        jobs = [partial(send_reminder_email, reminder_id=value) for value in reminder_ids]
        if jobs:
            run_simultaneously([partial(run_job, job) for job in jobs])
        return [mail.subject for mail in mailer.sent_mails]

    return run_send_jobs


@pytest.fixture
def send_emails_after(run_job, send_emails, clock):
    def advance_clock_and_send(**duration):
        clock.advance(**duration)
        return send_emails(run_job(claim_due_reminders))

    return advance_clock_and_send


def test_email_shows_the_due_time_in_the_workspace_zone(subscriber, send_emails_after, mailer):
    create_reminder(subscriber, bookingId=create_booking(subscriber)["id"])

    send_emails_after(hours=1)

    expected_body = (
        "Chase the deposit\n\n"
        "Due: Tuesday 1 June 2027, 15:30 (Asia/Kolkata)\n"
        "Venue: Sunny Hall\n"
        "Booking: Priya Nair\n\n"
        'To stop these emails, turn off "Email my reminders" in your Hallday profile.'
    )
    assert mailer.sent_mails == [Mail("jo@example.com", SUBJECT, expected_body)]


def test_no_email_is_sent_before_the_due_time(subscriber, send_emails_after):
    create_reminder(subscriber)

    assert send_emails_after(minutes=59) == []


def test_email_is_sent_once(subscriber, send_emails_after):
    create_reminder(subscriber)

    assert [send_emails_after(hours=1), send_emails_after(hours=1)] == [[SUBJECT], []]


def test_duplicate_tasks_send_one_email(subscriber, send_emails, run_job, clock):
    create_reminder(subscriber)
    clock.advance(hours=1)

    assert send_emails(run_job(claim_due_reminders) * 4) == [SUBJECT]


def test_no_email_is_sent_by_default(subscriber, database, send_emails_after):
    create_reminder(add_member(database, subscriber, "staff"))

    assert send_emails_after(hours=1) == []


def test_no_email_is_sent_for_a_done_reminder(subscriber, send_emails_after):
    create_reminder(subscriber, done=True)

    assert send_emails_after(hours=1) == []


def test_no_email_is_sent_to_a_removed_member(owner, database, send_emails_after):
    staff = add_member(database, owner, "staff")
    set_email_reminders(staff, True)
    create_reminder(staff)
    remove_member(owner, staff)

    assert send_emails_after(hours=1) == []


@pytest.mark.parametrize("fields", [{"done": True}, {"dueAt": "2027-06-02T10:00:00Z"}])
def test_queued_email_is_dropped_when_no_longer_due(
    subscriber, send_emails, run_job, clock, fields
):
    reminder = create_reminder(subscriber)
    clock.advance(hours=1)
    reminder_ids = run_job(claim_due_reminders)

    patch_reminder(subscriber, reminder, **fields)

    assert (len(reminder_ids), send_emails(reminder_ids)) == (1, [])


def test_moved_reminder_is_emailed_again(subscriber, send_emails_after):
    reminder = create_reminder(subscriber)
    send_emails_after(hours=1)

    patch_reminder(subscriber, reminder, dueAt="2027-06-01T11:00:00Z")

    assert send_emails_after(hours=1) == [SUBJECT]


def test_edit_that_keeps_the_due_time_sends_no_second_email(subscriber, send_emails_after):
    reminder = create_reminder(subscriber)
    send_emails_after(hours=1)

    patch_reminder(subscriber, reminder, title="Call the florist", dueAt=DUE_AT)

    assert send_emails_after(hours=1) == []


def test_turning_emails_on_sends_only_reminders_that_fall_due_later(owner, send_emails_after):
    create_reminder(owner, title="Overdue")
    create_reminder(owner, title="Upcoming", dueAt="2027-06-01T11:00:00Z")
    send_emails_after(hours=1)

    set_email_reminders(owner, True)

    assert send_emails_after(hours=1) == ["Reminder: Upcoming"]


def test_no_email_is_sent_more_than_a_day_late(subscriber, send_emails_after):
    create_reminder(subscriber)

    assert send_emails_after(hours=26) == []


def test_unsent_email_is_queued_again_after_15_minutes(subscriber, send_emails_after, mailer):
    create_reminder(subscriber)
    mailer.is_available = False
    with pytest.raises(ServiceUnavailableError):
        send_emails_after(hours=1)

    mailer.is_available = True

    assert [send_emails_after(minutes=14), send_emails_after(minutes=1)] == [[], [SUBJECT]]
