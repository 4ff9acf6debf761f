"""Records the SQL that the in-process app sends."""

from contextlib import contextmanager

from sqlalchemy import event


@contextmanager
def record_statements(services):
    """Yield a list that receives `(sql, parameters)` for each statement."""
    statements = []

    def append_statement(_connection, _cursor, sql, parameters, _context, _executemany):
        statements.append((sql, parameters))

    engine = services.engine.sync_engine
    event.listen(engine, "before_cursor_execute", append_statement)
    try:
        yield statements
    finally:
        event.remove(engine, "before_cursor_execute", append_statement)
