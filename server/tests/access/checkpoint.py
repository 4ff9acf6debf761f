"""Restoring saved rows and files takes a fraction of the time of creating them through the API."""

import shutil

from hallday.models import metadata


def build_restore_statement(table):
    columns = ", ".join(f'"{column.name}"' for column in table.c if column.computed is None)
    return (
        f"INSERT INTO {table.name} ({columns}) OVERRIDING SYSTEM VALUE"
        f" SELECT {columns} FROM saved_{table.name}"
    )


class Checkpoint:
    """A copy of the database's rows and of the upload directory."""

    def __init__(self, database, upload_directory, backup_directory):
        self.database = database
        self.upload_directory = upload_directory
        self.backup_directory = backup_directory
        for name in metadata.tables:
            database.execute(f"CREATE TEMPORARY TABLE saved_{name} AS TABLE {name}")
        for (workspace_id,) in database.execute("SELECT id::text FROM workspace"):
            shutil.copytree(upload_directory / workspace_id, backup_directory / workspace_id)

    def restore_state(self):
        deletions = [f"DELETE FROM {table.name}" for table in reversed(metadata.sorted_tables)]
        insertions = [build_restore_statement(table) for table in metadata.sorted_tables]
        self.database.execute("; ".join(deletions + insertions))
        shutil.copytree(self.backup_directory, self.upload_directory, dirs_exist_ok=True)
