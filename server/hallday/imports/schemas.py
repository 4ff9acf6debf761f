from datetime import datetime
from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field, Json

from hallday.bookings.models import BookingStatus, PaymentStatus
from hallday.errors import ValidationErrorResponse
from hallday.imports.columns import ImportField
from hallday.imports.readers.table import FileFormat, FileProblemCode
from hallday.schemas import RequestModel, ResponseModel

DateOrder = Literal["dmy", "mdy"]
DecimalSeparator = Literal[".", ","]
RowStatus = Literal["ready", "conflict", "duplicate", "invalid"]
ReasonCode = Literal[
    # Status `invalid`.
    "missing_value",
    "invalid_value",
    "value_too_long",
    "value_out_of_range",
    "ambiguous_number",
    "extra_cells",
    "unknown_space",
    "archived_space",
    "skipped_time",
    "end_not_after_start",
    "duration_too_long",
    "inconsistent_payment",
    "too_many_event_types",
    # Status `conflict`.
    "conflicts_with_booking",
    "conflicts_with_block",
    "conflicts_with_row",
    # Status `duplicate`.
    "duplicate_of_booking",
    "duplicate_of_row",
]
Adjustment = Literal[
    "times_widened",
    "all_day",
    "ends_next_day",
    "guest_count_defaulted",
    "default_space_used",
    "event_type_created",
    "payment_status_derived",
]


class ImportRequest(RequestModel):
    file: UploadFile
    dry_run: Annotated[bool, Field(description="Return the preview and save nothing.")]
    space_id: Annotated[
        UUID | None, Field(description="The space of rows whose own is missing or unmatched.")
    ] = None
    date_order: Annotated[
        DateOrder | None, Field(description="A 422 names this field when the file needs it.")
    ] = None
    decimal_separator: Annotated[
        DecimalSeparator | None, Field(description="Resolves the `ambiguous_number` rows.")
    ] = None
    column_mapping: Annotated[
        Json[dict[str, ImportField | None]] | None,
        Field(description="JSON object from a column's `name` to a field, or null to ignore it."),
    ] = None
    space_mapping: Annotated[
        Json[dict[str, UUID | None]] | None,
        Field(description="JSON object from a space's `name` to a space id, or null to skip it."),
    ] = None
    sheet_name: Annotated[str | None, Field(description="The XLSX sheet to read.")] = None


class ImportColumn(ResponseModel):
    """`name` is unique within the file. `field` is null when the column is ignored."""

    name: str
    sample_value: str | None
    field: ImportField | None


class ImportSpace(ResponseModel):
    """A space name in the file, and the space that its rows go to."""

    name: str
    row_count: int
    space_id: UUID | None


class ImportReason(ResponseModel):
    """Why a row is not ready.

    For an invalid row, `value` is the offending value of `field`. For a conflict or a duplicate,
    it is the other item's client name or block reason, and `otherRowNumber` is set when that
    item is a row of the file.
    """

    code: ReasonCode
    field: ImportField | None
    value: str | None
    other_row_number: int | None


class ImportBookingSummary(ResponseModel):
    space_id: UUID
    start: datetime
    end: datetime
    client_name: str
    guest_count: int
    status: BookingStatus
    payment_status: PaymentStatus
    total_price: Decimal | None


class ImportRow(ResponseModel):
    """`rowNumber` is a spreadsheet's own; in a calendar it counts the occurrences.

    `booking` is null for an invalid row, which `clientName` helps to identify.
    """

    row_number: int
    status: RowStatus
    reason: ImportReason | None
    adjustments: list[Adjustment]
    client_name: str | None
    booking: ImportBookingSummary | None


class ImportCounts(ResponseModel):
    ready: int
    conflict: int
    duplicate: int
    invalid: int


class ImportResponse(ResponseModel):
    """`columns` is empty for a calendar. `missingFields` are required, and no column has them.

    `defaultSpaceId` is `spaceId`, or the only active space. It receives the
    `rowsWithoutSpaceCount` rows that name no space.
    """

    created_count: int
    format: FileFormat
    sheet_name: str | None
    sheet_names: list[str]
    columns: list[ImportColumn]
    missing_fields: list[ImportField]
    spaces: list[ImportSpace]
    default_space_id: UUID | None
    rows_without_space_count: int
    counts: ImportCounts
    rows: list[ImportRow]


class FileProblem(ResponseModel):
    """Why a whole file is refused. `value` is the ambiguous date or the repeating event's title."""

    code: FileProblemCode
    value: str | None
    row_number: int | None


class ImportErrorResponse(ValidationErrorResponse):
    file_problem: FileProblem
