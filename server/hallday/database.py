"""The engine, the declarative base and SQL expressions that several features use."""

from collections.abc import Iterable
from datetime import datetime
from typing import Any, ClassVar
from uuid import UUID, uuid4

from pydantic_core import from_json
from sqlalchemy import (
    ARRAY,
    BigInteger,
    ColumnElement,
    DateTime,
    ForeignKey,
    Index,
    MetaData,
    SQLColumnExpression,
    Text,
    Uuid,
    any_,
    func,
    literal,
    make_url,
    text,
)
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

POOL_SIZE = 10
POOL_TIMEOUT_SECONDS = 8
CONNECT_TIMEOUT_SECONDS = 5
LOCK_TIMEOUT = "5s"
# A machine that fails without closing its connections would hold a workspace's lock for hours.
IDLE_TRANSACTION_TIMEOUT = "2min"
# See `hallday.search.index_merge`.
GIN_PENDING_LIST_LIMIT = "512kB"
# Every statement reads a small part of one workspace from memory or an SSD. With the defaults,
# the planner reads a year of bookings by scanning the whole table in several processes.
PLANNER_SETTINGS = {"jit": "off", "random_page_cost": "1.1", "max_parallel_workers_per_gather": "0"}

InstantExpression = SQLColumnExpression[datetime] | datetime


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: DateTime(timezone=True), str: Text}


class SyncedRow(Base):
    """Columns of every table that phones cache. `revision` is that of the row's last write."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)
    workspace_id: Mapped[UUID] = mapped_column(
        ForeignKey("workspace.id", ondelete="CASCADE"), sort_order=-1
    )
    revision: Mapped[int] = mapped_column(BigInteger, sort_order=-1)


def create_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        make_url(database_url).set(drivername="postgresql+asyncpg"),
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # Bound parameters hold client details, which must not reach a log through an exception.
        hide_parameters=True,
        json_deserializer=from_json,
        connect_args={
            "timeout": CONNECT_TIMEOUT_SECONDS,
            "server_settings": {
                "lock_timeout": LOCK_TIMEOUT,
                "idle_in_transaction_session_timeout": IDLE_TRANSACTION_TIMEOUT,
                "gin_pending_list_limit": GIN_PENDING_LIST_LIMIT,
                **PLANNER_SETTINGS,
            },
        },
    )


def create_session(engine: AsyncEngine) -> AsyncSession:
    # Without autoflush, an edited booking reaches the exclusion constraint only after
    # the conflict check has had the chance to name the conflicting item.
    return AsyncSession(engine, autoflush=False, expire_on_commit=False)


def build_overlap_filter(
    first: tuple[InstantExpression, InstantExpression],
    second: tuple[InstantExpression, InstantExpression | None],
) -> ColumnElement[bool]:
    """Test two half-open `(start, end)` intervals for overlap, in the form GiST indexes serve.

    An end of None is unbounded.
    """
    return func.tstzrange(*first).bool_op("&&")(func.tstzrange(*second))


def build_id_filter(column: SQLColumnExpression[UUID], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Bind `ids` as one array. `IN` takes a parameter for each, and asyncpg allows 32,767."""
    return column == any_(literal(list(ids), ARRAY(Uuid)))


def build_workspace_index(table_name: str, column_name: str) -> Index:
    """A B-tree on `(workspace_id, column_name)` that serves only conditions on both columns.

    Every row meets the predicate, but only a query that compares the column implies it.
    Without it, stale statistics make the planner prefer this index to the range index,
    and a conflict check then reads the workspace's whole history.
    """
    return Index(
        f"ix_{table_name}_workspace_id_{column_name}",
        "workspace_id",
        column_name,
        postgresql_where=text(f"{column_name} IS NOT NULL"),
    )


def build_deferred_foreign_key(column: str) -> ForeignKey:
    """A key checked at commit, so that a workspace's deletion may cascade in any table order."""
    return ForeignKey(column, deferrable=True, initially="DEFERRED")
