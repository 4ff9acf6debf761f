from datetime import date

from hallday.errors import InvalidFieldError


class SkippedTimeError(InvalidFieldError):
    def __init__(self, local_date: date) -> None:
        super().__init__(
            "start", f"A clock change skips the start or end of the occurrence on {local_date}"
        )


class OverlappingOccurrencesError(InvalidFieldError):
    def __init__(self, local_date: date) -> None:
        super().__init__(
            "end", f"The occurrence on {local_date} overlaps another occurrence of the series"
        )
