from tests.support.factories import create_booking
from tests.support.imports import build_csv, run_import


def merge_pending_pages(database):
    """Return the number of pages that were in the search index's pending list."""
    return database.execute("SELECT gin_clean_pending_list('ix_booking_search_text')").fetchone()[0]


def test_single_write_leaves_its_entries_in_the_pending_list(owner, database):
    merge_pending_pages(database)

    create_booking(owner)

    assert merge_pending_pages(database) == 1


def test_import_leaves_the_pending_list_empty(owner, database):
    run_import(owner, build_csv({}))

    assert merge_pending_pages(database) == 0
