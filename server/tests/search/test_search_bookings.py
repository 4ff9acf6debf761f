import psycopg
import pytest

from dev.databases import connect_to_server, migrate_database, replace_database_name
from tests.support.clients import get_invalid_fields, read_json
from tests.support.factories import build_instant, create_booking


def search(member, query, **parameters):
    return read_json(member.get("/bookings/search", params={"query": query, **parameters}))


def create_booking_on(member, date):
    """The clock reads 09:00 on 1 June, so a booking on that date is in progress."""
    return create_booking(
        member, start=build_instant("08:00", date), end=build_instant("10:00", date)
    )


@pytest.mark.parametrize(
    ("client_name", "query"),
    [
        ("Анна", "анна"),
        ("José", "jose"),
        ("Jose", "JOSÉ"),
        ("Jose\u0301 Silva", "josé"),
        ("测试客户", "客户"),
        ("山田 太郎", "山田太郎"),
        ("山田さくら", "田さ"),
        ("Søren Weiß", "soren weiss"),
        ("Κώστας", "ΚΩΣ"),
        ("Işık İnan", "isik inan"),
        ("O’Brien", "o'brien"),
        ("Priya Nair", "nair  pri"),
    ],
)
def test_name_is_found_whatever_its_case_accents_and_word_order(owner, client_name, query):
    booking = create_booking(owner, clientName=client_name)
    create_booking(owner, "17:00", "18:00", clientName="Tom Baker")

    assert search(owner, query) == [{**booking, "clientName": client_name}]


@pytest.mark.parametrize(
    ("phone", "query"),
    [
        ("+447700900123", "07700 900123"),
        ("+447700900123", "+44 (0)7700-900-123"),
        ("+447700900123", "0044 7700 900123"),
        ("+447700900123", "07700 9"),
        ("+447700900123", "0123"),
        ("07700 900 123", "+447700900123"),
        ("+1 (212) 555-0123", "212.555.0123"),
        ("+79161234567", "8 916 123-45-67"),
    ],
)
def test_phone_is_found_whatever_its_formatting(owner, phone, query):
    booking = create_booking(owner, clientPhone=phone)

    assert search(owner, query) == [booking]


@pytest.mark.parametrize("query", ["07800 900123", "+337700900123"])
def test_phone_with_another_area_or_country_code_is_not_found(owner, query):
    create_booking(owner, clientPhone="+447700900123")

    assert search(owner, query) == []


@pytest.mark.parametrize("query", ["Events@Example", "crème", "2027-0042", "priya brulee"])
def test_email_and_notes_are_searched(owner, query):
    booking = create_booking(
        owner, clientEmail="events@example.com", notes="Creme brûlée\nInvoice 2027-0042"
    )

    assert search(owner, query) == [booking]


@pytest.mark.parametrize("character", ["%", "_", "\\", "％", "'"])
def test_sql_metacharacter_is_text(owner, character):
    booking = create_booking(owner, notes=f"a{character}b")
    create_booking(owner, "17:00", "18:00", notes="a-b")

    assert search(owner, character) == [booking]


def test_upcoming_bookings_come_first_and_then_the_most_recent(owner):
    dates = ["2027-06-01", "2027-06-20", "2031-01-01", "2027-05-31", "2019-03-01"]
    bookings = {date: create_booking_on(owner, date) for date in sorted(dates)}

    assert search(owner, "priya") == [bookings[date] for date in dates]


def test_pages_continue_from_upcoming_into_past_bookings(owner):
    dates = ["2027-06-02", "2027-06-03", "2027-06-04", "2027-05-30", "2027-05-29"]
    bookings = [create_booking_on(owner, date) for date in dates]

    pages = [search(owner, "priya", limit=2, offset=offset) for offset in (0, 2, 4)]

    assert pages == [bookings[:2], bookings[2:4], bookings[4:]]


def test_search_follows_any_update_of_the_row(owner, database):
    create_booking(owner)

    database.execute("UPDATE booking SET client_name = 'Zoë Hart'")

    assert [booking["clientName"] for booking in search(owner, "zoe")] == ["Zoë Hart"]


def test_deleted_booking_is_not_found(owner, database):
    create_booking(owner)
    database.execute("UPDATE booking SET deleted_at = now()")

    assert search(owner, "priya") == []


def test_booking_of_another_workspace_is_not_found(owner, other_owner):
    create_booking(other_owner)

    assert search(owner, "priya") == []


@pytest.mark.parametrize(
    ("parameter", "value"),
    [("query", " "), ("query", "a" * 201), ("query", "a\x00"), ("limit", 201), ("offset", -1)],
)
def test_invalid_parameter_is_refused(owner, parameter, value):
    response = owner.get("/bookings/search", params={"query": "priya", parameter: value})

    assert get_invalid_fields(response) == [parameter]


@pytest.fixture
def c_locale_database(settings, database):
    name = f"{database.info.dbname}_c"
    database_url = replace_database_name(settings.database_url, name)
    with connect_to_server(database_url) as server:
        server.execute(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'")
        try:
            migrate_database(database_url)
            with psycopg.connect(database_url) as connection:
                yield connection
        finally:
            server.execute(f"DROP DATABASE {name} WITH (FORCE)")


def test_folding_does_not_depend_on_the_database_locale(c_locale_database):
    row = c_locale_database.execute("SELECT fold_text('АННА JOSÉ')").fetchone()

    assert row == ("анна jose",)
