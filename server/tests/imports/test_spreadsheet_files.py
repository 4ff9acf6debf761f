from datetime import date, datetime, time

import pytest

from tests.support.clients import get_invalid_fields
from tests.support.imports import (
    build_csv,
    build_xlsx,
    get_times,
    list_booking_values,
    list_statuses,
    post_import,
    preview_import,
)

HEADER = ["Room", "Date", "From", "To", "Customer", "Price"]
ROW = ["Main", date(2027, 6, 1), time(14), time(16), "Anna", 1.234]


@pytest.mark.parametrize("delimiter", [",", ";", "\t", "|"])
def test_delimiter_is_found_below_a_title(owner, delimiter):
    content = "Bookings, summer; 2027\n\n" + build_csv({}).replace(";", delimiter)

    assert list_statuses(preview_import(owner, content)) == ["ready"]


def test_row_numbers_count_titles_and_empty_rows(owner):
    header, row = build_csv({"notes": '"two\nlines"'}).split("\n", 1)
    content = f"Bookings\n{header}\n;;;\n{row}\n{header}\n{row}"

    assert [row["rowNumber"] for row in preview_import(owner, content)["rows"]] == [4, 7]


def test_unquoted_delimiter_makes_its_row_invalid(owner):
    content = build_csv({"price": "1;200"}).replace(";", ",")

    assert preview_import(owner, content)["rows"][0]["reason"]["code"] == "extra_cells"


def test_unclosed_quote_is_refused_with_its_row_number(owner):
    response = post_import(owner, build_csv({"notes": '"unclosed'}, {"space": "Garden"}))

    assert get_invalid_fields(response) == ["file"]
    assert response.json()["message"].startswith("row 2 of file has an unmatched quote")


@pytest.mark.parametrize(
    "cells",
    [
        [date(2027, 6, 1), time(20), time(0)],
        [None, datetime.fromisoformat("2027-06-01T20:00"), datetime.fromisoformat("2027-06-02")],
        [46539, 20 / 24, "24:00"],
    ],
)
def test_excel_date_and_time_cells_need_no_date_order(owner, cells):
    content = build_xlsx(Bookings=[HEADER, ["Main", *cells, "Anna"]])

    [row] = preview_import(owner, content)["rows"]

    assert get_times(row) == ("2027-06-01T20:00:00Z", "2027-06-02T00:00:00Z")


def test_excel_number_cell_is_not_ambiguous(owner):
    result = preview_import(owner, build_xlsx(Bookings=[HEADER, ROW]))

    assert list_booking_values(result, "totalPrice") == ["1.234"]


def test_sheet_with_the_bookings_is_found_after_a_cover_sheet(owner):
    result = preview_import(owner, build_xlsx(Cover=[["Sunny Hall"]], June=[HEADER, ROW]))

    assert (result["sheetName"], result["sheetNames"]) == ("June", ["Cover", "June"])


def test_sheet_name_chooses_another_sheet(owner):
    content = build_xlsx(June=[HEADER, ROW], July=[HEADER, [*ROW[:4], "Omar"]])

    result = preview_import(owner, content, sheetName="July")

    assert list_booking_values(result, "clientName") == ["Omar"]


def test_total_row_is_skipped_and_a_client_named_total_is_not(owner):
    content = build_csv({"client": "Total"}) + "Total;;;;;30\n"

    assert list_booking_values(preview_import(owner, content), "clientName") == ["Total"]
