"""Runs a reader in a child process, which can be killed, unlike a thread.

A few bytes of a recurrence rule or of zipped XML can keep a parser busy for hours.
"""

from collections.abc import Callable

import anyio
import anyio.to_process

from hallday.imports.readers.table import FileLimitError, Table, UnreadableFileError

READ_TIMEOUT_SECONDS = 30


def call_reader(read_table: Callable[[], Table]) -> Table:
    try:
        return read_table()
    except (UnreadableFileError, FileLimitError):
        raise
    except Exception as error:
        # The parsers raise many exception types for damaged input, and document none of them.
        raise UnreadableFileError(
            f"file is damaged, or is not CSV, XLSX or ICS: {error!s:.200}"
        ) from None


async def read_in_process(read_table: Callable[[], Table]) -> Table:
    try:
        with anyio.fail_after(READ_TIMEOUT_SECONDS):
            return await anyio.to_process.run_sync(call_reader, read_table, cancellable=True)
    except TimeoutError:
        raise FileLimitError(
            f"file could not be read within the limit of {READ_TIMEOUT_SECONDS} seconds"
        ) from None
