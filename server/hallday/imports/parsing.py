"""Interprets a whole table. Runs no query, so it can run in a thread and before the lock."""

from collections.abc import Sequence
from dataclasses import dataclass

from hallday.errors import InvalidFieldError
from hallday.imports.conventions import infer_conventions
from hallday.imports.drafts import RowResult, build_row_result
from hallday.imports.readers.table import Table
from hallday.imports.records import build_records, list_missing_fields, map_columns
from hallday.imports.schemas import ImportColumn, ImportRequest
from hallday.imports.space_matching import SpaceMatches, match_spaces
from hallday.spaces.models import Space
from hallday.workspaces.context import WorkspaceContext


@dataclass(frozen=True)
class ParsedFile:
    table: Table
    columns: list[ImportColumn]
    spaces: SpaceMatches
    results: list[RowResult]


def parse_table(
    context: WorkspaceContext, table: Table, spaces: Sequence[Space], request: ImportRequest
) -> ParsedFile:
    columns = map_columns(table, request.column_mapping or {})
    # A dry run goes on, so that its response lists the columns to choose from.
    if (missing_fields := list_missing_fields(columns)) and not request.dry_run:
        raise InvalidFieldError(
            "columnMapping", f"columnMapping must name a column for {' and '.join(missing_fields)}"
        )
    records = build_records(table, columns)
    conventions = infer_conventions(records, request)
    space_matches = match_spaces(records, spaces, request)
    results = [build_row_result(context, record, conventions, space_matches) for record in records]
    return ParsedFile(table, columns, space_matches, results)
