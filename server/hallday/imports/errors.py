from pydantic import ValidationError

from hallday.errors import InvalidFieldError
from hallday.imports.columns import ImportField
from hallday.imports.schemas import FileProblem, ImportErrorResponse, ReasonCode

REASON_BY_ERROR_TYPE: dict[str, ReasonCode] = {
    "string_too_long": "value_too_long",
    "greater_than_equal": "value_out_of_range",
    "less_than_equal": "value_out_of_range",
    "less_than": "value_out_of_range",
}


class InvalidFileError(InvalidFieldError):
    """Refuses the whole file, with a cause that the app can word."""

    def __init__(self, field: str, message: str, problem: FileProblem) -> None:
        super().__init__(field, message)
        self.problem = problem

    def build_body(self) -> ImportErrorResponse:
        return ImportErrorResponse(**dict(super().build_body()), file_problem=self.problem)


class InvalidRowError(Exception):
    """Makes one row invalid. The rest of the file is still read."""

    def __init__(self, code: ReasonCode, field: ImportField | None) -> None:
        super().__init__(f"{field}: {code}")
        self.code = code
        self.field = field


def convert_validation_error(error: ValidationError, field: ImportField) -> InvalidRowError:
    error_type = error.errors()[0]["type"]
    return InvalidRowError(REASON_BY_ERROR_TYPE.get(error_type, "invalid_value"), field)
