"""Each statement is planned in a second database, whose statistics lack the caller's workspace.

The planner then takes that workspace to be almost empty, as it does just after a large import.
"""

import re

import psycopg
import pytest

from benchmarks.dataset.loader import save_workspaces
from benchmarks.dataset.workspaces import WorkspaceGenerator
from dev.databases import create_temporary_database, migrate_database
from hallday.database import PLANNER_SETTINGS
from tests.support.factories import JUNE, create_booking, get_changes, get_revision
from tests.support.statements import record_statements

BOOKING_COUNTS_BY_STATE = {
    "never analyzed": [],
    "small workspaces": [20] * 150,
    "one large workspace": [2000],
}


@pytest.fixture(scope="module", params=BOOKING_COUNTS_BY_STATE)
def planning_database_url(request, settings):
    generators = []
    for index, booking_count in enumerate(BOOKING_COUNTS_BY_STATE[request.param]):
        generators.append(WorkspaceGenerator(f"venue-{index}", space_count=2))
        generators[-1].add_schedule(booking_count, bookings_per_block=1)
    with create_temporary_database(settings.database_url) as database_url:
        migrate_database(database_url)
        if generators:
            with psycopg.connect(database_url) as connection:
                save_workspaces(connection, generators)
                connection.execute("ANALYZE")
        yield database_url


@pytest.fixture(params=["force_custom_plan", "force_generic_plan"])
def planner(request, planning_database_url):
    with psycopg.connect(planning_database_url, cursor_factory=psycopg.ClientCursor) as connection:
        for name, value in {**PLANNER_SETTINGS, "plan_cache_mode": request.param}.items():
            connection.execute("SELECT set_config(%s, %s, false)", [name, value])
        yield connection


def list_scanned_indexes(planner, statements, sql_fragment):
    """Name the indexes on `booking` and `block` that the statement with `sql_fragment` uses."""
    [(sql, parameters)] = [statement for statement in statements if sql_fragment in statement[0]]
    planner.execute(f"PREPARE statement AS {sql}")
    placeholders = ", ".join(["%s"] * len(parameters))
    plan = planner.execute(f"EXPLAIN EXECUTE statement({placeholders})", parameters).fetchall()
    return set(re.findall(r"[ie]x_(?:booking|block)_\w+", str(plan)))


def test_booking_conflict_check_uses_the_range_indexes(owner, services, planner):
    with record_statements(services) as statements:
        create_booking(owner)

    assert list_scanned_indexes(planner, statements, "&&") == {
        "ex_booking_no_overlap",
        "ix_block_range",
    }


def test_block_conflict_check_uses_the_start_index(owner, services, planner):
    body = {"startDate": "2027-08-14", "endDate": "2027-08-16", "reason": "Painting"}
    with record_statements(services) as statements:
        owner.post("/blocks", json=body)

    assert list_scanned_indexes(planner, statements, "booking.start <") == {
        "ix_booking_workspace_id_start"
    }


def test_range_read_of_bookings_uses_the_start_index(owner, services, planner):
    with record_statements(services) as statements:
        owner.get("/bookings", params=JUNE)

    assert list_scanned_indexes(planner, statements, "booking.start <") == {
        "ix_booking_workspace_id_start"
    }


def test_range_read_of_blocks_uses_the_range_index(owner, services, planner):
    with record_statements(services) as statements:
        owner.get("/blocks", params=JUNE)

    assert list_scanned_indexes(planner, statements, "&&") == {"ix_block_range"}


def test_changed_bookings_use_the_revision_index(owner, services, planner):
    revision = get_revision(owner)
    create_booking(owner)
    with record_statements(services) as statements:
        get_changes(owner, revision)

    assert list_scanned_indexes(planner, statements, "booking.revision >") == {
        "ix_booking_workspace_id_revision"
    }
