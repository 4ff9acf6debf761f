"""Runs the readers in a child process, which can be killed, unlike a thread.

A few bytes of a recurrence rule or of zipped XML can keep a parser busy for hours.
"""

from datetime import date

import anyio
import anyio.to_process

from hallday.errors import InvalidFieldError, PayloadTooLargeError
from hallday.imports.readers.file_reader import read_file
from hallday.imports.readers.table import FileLimitError, Table, UnreadableFileError

READ_TIMEOUT_SECONDS = 30


async def read_file_in_process(content: bytes, sheet_name: str | None, today: date) -> Table:
    try:
        with anyio.fail_after(READ_TIMEOUT_SECONDS):
            return await anyio.to_process.run_sync(
                read_file, content, sheet_name, today, cancellable=True
            )
    except UnreadableFileError as error:
        raise InvalidFieldError("file", str(error)) from None
    except FileLimitError as error:
        raise PayloadTooLargeError(str(error)) from None
    except TimeoutError:
        raise PayloadTooLargeError(
            f"file could not be read within the limit of {READ_TIMEOUT_SECONDS} seconds"
        ) from None
