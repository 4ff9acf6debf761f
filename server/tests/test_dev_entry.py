import asyncio

import psycopg
import pytest

from dev.databases import connect_to_server, create_temporary_database, migrate_database
from dev.demo.loader import check_is_dev_database, load_demo_data_once
from tests.support.fakes import START_TIME
from tests.support.processes import find_free_port


def test_database_with_real_users_is_refused(settings, owner):
    with pytest.raises(SystemExit, match="DATABASE_URL"):
        check_is_dev_database(settings.database_url)


def test_unreachable_server_exits_with_one_line_that_names_the_setting():
    with pytest.raises(SystemExit, match=r"\ACannot use PostgreSQL at DATABASE_URL=.*\Z"):
        connect_to_server(f"postgresql://127.0.0.1:{find_free_port()}/hallday_dev")


def test_second_start_keeps_the_demo_data_of_the_first(settings):
    with create_temporary_database(settings.database_url) as database_url:
        dev_settings = settings.model_copy(update={"database_url": database_url})
        for _ in range(2):
            check_is_dev_database(database_url)
            migrate_database(database_url)
            asyncio.run(load_demo_data_once(dev_settings, START_TIME))

        with psycopg.connect(database_url) as connection:
            assert connection.execute("SELECT name FROM workspace").fetchall() == [
                ("Willow Court",)
            ]
