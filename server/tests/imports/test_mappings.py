import pytest

from tests.support.clients import get_invalid_fields, read_json
from tests.support.factories import create_workspace
from tests.support.imports import (
    build_csv,
    get_reason,
    list_booking_values,
    list_statuses,
    post_import,
    preview_import,
    preview_row,
)

GERMAN_CSV = "Raum;Datum;Kunde\nMain;13.06.2027;Anna\n"


def test_columns_are_listed_with_a_sample_and_their_field(owner):
    content = "HALL,Event Date,Customer,Pax,Price (£),Ref\nMain,2027-06-13,Anna,30,90,\n"

    columns = preview_import(owner, content)["columns"]

    assert [tuple(column.values()) for column in columns] == [
        ("HALL", "Main", "space"),
        ("Event Date", "2027-06-13", "date"),
        ("Customer", "Anna", "clientName"),
        ("Pax", "30", "guestCount"),
        ("Price (£)", "90", "totalPrice"),
        ("Ref", None, None),
    ]


def test_more_specific_header_wins_over_an_earlier_column(owner):
    content = "Room,Booking date,Event date,Client\nMain,2027-01-20,2027-06-13,Anna\n"

    assert list_booking_values(preview_import(owner, content), "start") == ["2027-06-13T00:00:00Z"]


def test_preview_lists_the_required_fields_without_a_column(owner):
    result = preview_import(owner, GERMAN_CSV)

    assert result["missingFields"] == ["date", "clientName"]
    assert [column["name"] for column in result["columns"]] == ["Raum", "Datum", "Kunde"]


def test_import_without_a_required_column_names_column_mapping(owner):
    assert get_invalid_fields(post_import(owner, GERMAN_CSV, dry_run=False)) == ["columnMapping"]


def test_column_mapping_assigns_unknown_headers(owner):
    mapping = {"Raum": "space", "Datum": "date", "Kunde": "clientName"}

    assert list_statuses(preview_import(owner, GERMAN_CSV, columnMapping=mapping)) == ["ready"]


def test_column_mapping_takes_a_field_from_the_matched_column(owner):
    result = preview_import(owner, build_csv({"who": "Anna"}), columnMapping={"who": "clientName"})

    assert list_booking_values(result, "clientName") == ["Anna"]


def test_column_mapped_to_null_is_ignored(owner):
    result = preview_import(owner, build_csv({"status": "green"}), columnMapping={"status": None})

    assert list_statuses(result) == ["ready"]


@pytest.mark.parametrize("mapping", ["{", {"absent": "date"}, {"start": "end", "end": "end"}])
def test_invalid_column_mapping_is_refused(owner, mapping):
    response = post_import(owner, build_csv({}), columnMapping=mapping)

    assert get_invalid_fields(response) == ["columnMapping"]


def test_file_without_a_header_keeps_its_first_row(owner):
    mapping = {"Column A": "space", "Column B": "date", "Column C": "clientName"}

    result = preview_import(owner, "Main,13.06.2027,Anna\n", columnMapping=mapping)

    assert list_booking_values(result, "clientName") == ["Anna"]


def test_space_names_are_listed_with_their_match(owner):
    content = build_csv({"space": " GARDEN. "}, {"space": "Loft"}, {"space": "Loft"})

    assert preview_import(owner, content)["spaces"] == [
        {"name": "GARDEN.", "rowCount": 1, "spaceId": owner.space_ids[1]},
        {"name": "Loft", "rowCount": 2, "spaceId": None},
    ]


def test_space_mapping_overrides_a_matching_name(owner):
    result = preview_import(owner, build_csv({}), spaceMapping={"Main": owner.space_ids[1]})

    assert list_booking_values(result, "spaceId") == [owner.space_ids[1]]


def test_space_id_takes_only_the_rows_without_a_matching_space(owner):
    main_id, garden_id = owner.space_ids
    content = build_csv({}, {"space": ""}, {"space": "Loft"})

    result = preview_import(owner, content, spaceId=garden_id)

    assert list_booking_values(result, "spaceId") == [main_id, garden_id, garden_id]
    assert result["rows"][2]["adjustments"] == ["default_space_used"]


def test_only_space_takes_the_rows_that_name_none(owner):
    member = create_workspace(owner.account, spaces=[{"name": "Barn"}])

    assert preview_row(member, space="")["booking"]["spaceId"] == member.space_ids[0]


def test_archived_space_makes_its_row_invalid(owner):
    read_json(owner.patch(f"/spaces/{owner.space_ids[0]}", json={"archived": True}))

    assert get_reason(preview_row(owner)) == ("archived_space", "space", "Main")


def test_space_of_another_workspace_is_refused(owner, other_owner):
    response = post_import(owner, build_csv({}), spaceMapping={"Main": other_owner.space_ids[0]})

    assert get_invalid_fields(response) == ["spaceMapping"]
