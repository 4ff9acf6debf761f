from functools import partial

from hallday.imports.parsing import parse_table
from tests.support.clients import read_json
from tests.support.factories import create_booking, get_revision, list_june_bookings
from tests.support.imports import (
    build_csv,
    get_reason,
    list_statuses,
    preview_import,
    preview_row,
    run_import,
)
from tests.support.processes import run_simultaneously


def test_semicolon_file_with_a_bom_and_an_extra_column_creates_one_booking(owner):
    content = (
        "\ufeffspace;date;start;end;client;guests;extra\n"
        "Main;13.06.2027;14:00;16:00;Test Client;30;x\n"
    )

    assert run_import(owner, content)["createdCount"] == 1

    [booking] = list_june_bookings(owner)
    assert (booking["start"], booking["end"]) == ("2027-06-13T14:00:00Z", "2027-06-13T16:00:00Z")
    assert (booking["clientName"], booking["guestCount"]) == ("Test Client", 30)


def test_dry_run_saves_nothing(owner):
    revision = get_revision(owner)

    result = preview_import(owner, build_csv({"event type": "Gala"}))

    assert (result["createdCount"], list_statuses(result)) == (0, ["ready"])
    assert (list_june_bookings(owner), get_revision(owner)) == ([], revision)


def test_only_ready_rows_are_saved(owner):
    content = build_csv({}, {}, {"client": "Second"}, {"date": "soon"}, {"space": "Garden"})

    result = run_import(owner, content)

    assert list_statuses(result) == ["ready", "duplicate", "conflict", "invalid", "ready"]
    assert result["counts"] == {"ready": 2, "conflict": 1, "duplicate": 1, "invalid": 1}
    assert len(list_june_bookings(owner)) == result["createdCount"] == 2


def test_second_import_of_a_file_adds_nothing(owner):
    content = build_csv({}, {"client": "Second", "status": "cancelled"})
    run_import(owner, content)

    result = run_import(owner, content)

    assert (result["createdCount"], list_statuses(result)) == (0, ["duplicate", "duplicate"])


def test_simultaneous_imports_of_a_file_save_it_once(owner, server_processes):
    members = [owner.connect_through(server.http_client) for server in server_processes]

    results = run_simultaneously([partial(run_import, item, build_csv({})) for item in members])

    assert sorted(result["createdCount"] for result in results) == [0, 1]


def test_conflict_with_a_booking_names_its_client(owner):
    create_booking(owner, "15:00", "17:00")

    row = preview_row(owner, date="2027-06-12")

    assert get_reason(row) == ("conflicts_with_booking", None, "Priya Nair")


def test_conflict_with_a_block_names_its_reason(owner):
    block = {"spaceId": None, "startDate": "2027-06-13", "endDate": "2027-06-13", "reason": "Works"}
    read_json(owner.post("/blocks", json=block))

    assert get_reason(preview_row(owner)) == ("conflicts_with_block", None, "Works")


def test_conflict_within_the_file_names_the_earlier_row(owner):
    content = build_csv({}, {"start": "09:00", "end": "10:00"}, {"start": "13:00", "end": "14:15"})

    reason = preview_import(owner, content)["rows"][2]["reason"]

    assert (reason["code"], reason["otherRowNumber"]) == ("conflicts_with_row", 2)


def test_adjacent_rows_do_not_conflict(owner):
    content = build_csv({}, {"start": "16:00", "end": "18:00"}, {"start": "12:00", "end": "14:00"})

    assert run_import(owner, content)["createdCount"] == 3


def test_rows_conflict_through_their_cleanup_time(owner):
    content = build_csv({"cleanup minutes": "30"}, {"start": "16:15", "end": "18:00"})

    assert list_statuses(run_import(owner, content)) == ["ready", "conflict"]


def test_cancelled_row_occupies_no_time(owner):
    content = build_csv({"status": "Canceled"}, {}, {"client": "Third", "status": "cancelled"})

    assert run_import(owner, content)["createdCount"] == 3


def test_imported_booking_has_one_history_entry(owner):
    run_import(owner, build_csv({}))

    history = read_json(owner.get(f"/bookings/{list_june_bookings(owner)[0]['id']}/history"))

    assert [(item["action"], item["memberId"]) for item in history] == [
        ("imported", owner.member_id)
    ]


def test_only_unknown_event_types_are_created(owner):
    names = {"2027-06-01": "wedding", "2027-06-02": "Gala", "2027-06-03": "GALA"}
    content = build_csv(*({"date": date, "event type": name} for date, name in names.items()))

    run_import(owner, content)

    name_by_id = {item["id"]: item["name"] for item in read_json(owner.get("/event-types"))}
    saved_names = [name_by_id[booking["eventTypeId"]] for booking in list_june_bookings(owner)]
    assert saved_names == ["Wedding", "Gala", "Gala"]


def test_event_type_past_the_workspace_limit_makes_its_row_invalid(owner):
    rows = ({"status": "cancelled", "event type": f"Type {index}"} for index in range(195))

    result = preview_import(owner, build_csv(*rows))

    assert result["counts"]["invalid"] == 1
    assert get_reason(result["rows"][-1]) == ("too_many_event_types", "eventType", "Type 194")


def test_no_connection_is_held_while_the_file_is_parsed(monkeypatch, services, owner):
    connection_counts = []

    def count_connections_and_parse(*arguments):
        connection_counts.append(services.engine.pool.checkedout())
        return parse_table(*arguments)

    monkeypatch.setattr("hallday.imports.service.parse_table", count_connections_and_parse)

    run_import(owner, build_csv({}))

    assert connection_counts == [0]
