from collections import Counter
from typing import get_args

from hallday.fields import MAX_NAME_LENGTH
from hallday.imports.drafts import Draft, RowResult
from hallday.imports.parsing import ParsedFile
from hallday.imports.records import list_missing_fields
from hallday.imports.schemas import (
    ImportBookingSummary,
    ImportCounts,
    ImportResponse,
    ImportRow,
    RowStatus,
)


def build_row(result: RowResult) -> ImportRow:
    booking = result.booking if isinstance(result, Draft) and result.status != "invalid" else None
    return ImportRow(
        row_number=result.record.row_number,
        status=result.status,
        reason=result.reason,
        adjustments=result.adjustments,
        client_name=result.record.get_text("clientName")[:MAX_NAME_LENGTH] or None,
        booking=ImportBookingSummary.model_validate(booking) if booking else None,
    )


def build_response(file: ParsedFile, created_count: int) -> ImportResponse:
    counts = Counter(result.status for result in file.results)
    return ImportResponse(
        created_count=created_count,
        format=file.table.file_format,
        sheet_name=file.table.sheet_name,
        sheet_names=file.table.sheet_names,
        columns=[] if file.table.file_format == "ics" else file.columns,
        missing_fields=list_missing_fields(file.columns),
        spaces=file.spaces.list_named_spaces(),
        default_space_id=file.spaces.find_space_id(""),
        rows_without_space_count=file.spaces.row_counts[""],
        counts=ImportCounts(**{status: counts[status] for status in get_args(RowStatus)}),
        rows=[build_row(result) for result in file.results],
    )
