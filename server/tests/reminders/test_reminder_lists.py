from hallday.reminders import queries
from tests.support.clients import read_json
from tests.support.factories import add_member, build_instant, create_workspace
from tests.support.reminders import create_reminder, list_reminders, patch_reminder
from tests.support.team import remove_member


def test_list_is_ordered_by_due_time(owner):
    later = create_reminder(owner, dueAt=build_instant("15:00"))
    earlier = create_reminder(owner, dueAt=build_instant("09:00"), done=True)

    assert list_reminders(owner) == [earlier, later]


def test_list_omits_the_reminders_of_teammates(owner, database):
    create_reminder(add_member(database, owner, "staff"))

    assert list_reminders(owner) == []


def test_workspace_list_omits_the_callers_other_workspaces(owner):
    create_reminder(create_workspace(owner.account))

    assert list_reminders(owner) == []


def test_account_list_covers_all_the_callers_workspaces(owner):
    first = create_reminder(owner, dueAt=build_instant("09:00"))
    second = create_reminder(create_workspace(owner.account), dueAt=build_instant("10:00"))

    assert read_json(owner.account.get("/me/reminders")) == [first, second]


def test_account_list_omits_a_workspace_from_which_the_caller_was_removed(owner, database):
    staff = add_member(database, owner, "staff")
    create_reminder(staff)

    remove_member(owner, staff)

    assert read_json(staff.account.get("/me/reminders")) == []


def test_done_reminders_are_paged_from_the_most_recently_completed(owner, clock, monkeypatch):
    monkeypatch.setattr(queries, "DONE_PAGE_SIZE", 1)
    completed_last = create_reminder(owner, title="Completed last", dueAt=build_instant("09:00"))
    create_reminder(owner, title="Completed first", dueAt=build_instant("10:00"), done=True)
    create_reminder(owner, title="Open", dueAt=build_instant("11:00"))
    clock.advance(minutes=1)
    patch_reminder(owner, completed_last, done=True)

    pages = [list_reminders(owner, doneOffset=offset) for offset in range(3)]

    assert [[reminder["title"] for reminder in page] for page in pages] == [
        ["Completed last", "Open"],
        ["Completed first", "Open"],
        ["Open"],
    ]
