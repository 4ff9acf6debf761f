from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, make_url

from hallday.models import metadata


def test_migrations_build_the_schema_of_the_models(settings):
    url = make_url(settings.database_url).set(drivername="postgresql+psycopg")

    with create_engine(url, poolclass=NullPool).connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), metadata) == []
