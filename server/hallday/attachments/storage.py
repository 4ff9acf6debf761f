"""Attachment files, stored as `<upload_directory>/<workspace id>/<booking id>/<attachment id>`.

A file is written before its row is committed, and removed after its row's deletion is committed.
A crash in between therefore leaves only a file without a row, which `sweep_orphan_files` removes.
"""

import asyncio
import logging
import os
import shutil
from contextlib import suppress
from datetime import datetime, timedelta
from pathlib import Path
from uuid import UUID

import aiofiles
import aiofiles.os
from fastapi import UploadFile
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from hallday.attachments.models import Attachment
from hallday.errors import ServiceUnavailableError

logger = logging.getLogger(__name__)

CHUNK_BYTES = 1024**2
# A younger file may belong to an upload whose row is not committed yet.
MIN_ORPHAN_AGE = timedelta(hours=1)
UUID_GLOB = "-".join("[0-9a-f]" * length for length in (8, 4, 4, 4, 12))


def get_file_path(upload_directory: Path, attachment: Attachment) -> Path:
    booking_directory = upload_directory / str(attachment.workspace_id) / str(attachment.booking_id)
    return booking_directory / str(attachment.id)


async def write_file(path: Path, source: UploadFile) -> None:
    try:
        await aiofiles.os.makedirs(path.parent, exist_ok=True)
        async with aiofiles.open(path, "xb") as target:
            while chunk := await source.read(CHUNK_BYTES):
                await target.write(chunk)
            await target.flush()
            await asyncio.to_thread(os.fsync, target.fileno())
    except OSError as error:
        logger.error("Cannot write to UPLOAD_DIRECTORY: %s", error)
        raise ServiceUnavailableError("The upload directory is full or not writable") from None


async def check_file_is_readable(path: Path) -> None:
    if not await aiofiles.os.access(path, os.R_OK):
        logger.error("Cannot read %s in UPLOAD_DIRECTORY", path)
        raise ServiceUnavailableError("The file is missing from the upload directory or unreadable")


async def remove_file(path: Path) -> None:
    with suppress(OSError):
        await aiofiles.os.remove(path)


def remove_booking_files(upload_directory: Path, workspace_id: UUID, booking_id: UUID) -> None:
    """Call after the booking's erasure has been committed."""
    shutil.rmtree(upload_directory / str(workspace_id) / str(booking_id), ignore_errors=True)


def remove_workspace_files(upload_directory: Path, workspace_id: UUID) -> None:
    """Call after the workspace's deletion has been committed."""
    shutil.rmtree(upload_directory / str(workspace_id), ignore_errors=True)


def list_workspace_directories(upload_directory: Path) -> list[Path]:
    return list(upload_directory.glob(UUID_GLOB))


def remove_unlisted_files(workspace_directory: Path, file_names: set[str], cutoff: datetime) -> int:
    removed_count = 0
    for path in list(workspace_directory.glob(f"{UUID_GLOB}/{UUID_GLOB}")):
        # A request may remove the file at the same time.
        with suppress(FileNotFoundError):
            if path.name not in file_names and path.stat().st_mtime < cutoff.timestamp():
                path.unlink()
                removed_count += 1
    return removed_count


async def sweep_orphan_files(session: AsyncSession, upload_directory: Path, now: datetime) -> int:
    """Remove the files that have no attachment row, and return their count."""
    removed_count = 0
    for directory in await asyncio.to_thread(list_workspace_directories, upload_directory):
        attachment_ids = await session.scalars(
            select(Attachment.id).where(Attachment.workspace_id == UUID(directory.name))
        )
        removed_count += await asyncio.to_thread(
            remove_unlisted_files, directory, set(map(str, attachment_ids)), now - MIN_ORPHAN_AGE
        )
    return removed_count
