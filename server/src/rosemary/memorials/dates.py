"""Calendar dates whose day, or day and month, may be unknown."""

import calendar
import re
from dataclasses import dataclass
from datetime import date, datetime, timedelta, timezone
from enum import StrEnum
from typing import Annotated

from pydantic import BeforeValidator

from rosemary.memorials.errors import DateInFutureError

# The first time zone to start each day.
EARLIEST_TIME_ZONE = timezone(timedelta(hours=14))
# `month_name` calls strftime on every lookup.
MONTH_NAMES = tuple(calendar.month_name)
ISO_DATE = re.compile(r"[0-9]{4}-[0-9]{2}-[0-9]{2}")


class DatePrecision(StrEnum):
    DAY = "day"
    MONTH = "month"
    YEAR = "year"


# The number of known characters in YYYY-MM-DD.
ISO_LENGTH_BY_PRECISION = {DatePrecision.YEAR: 4, DatePrecision.MONTH: 7, DatePrecision.DAY: 10}


def require_iso_date(value: object) -> object:
    """Refuse the numbers that Pydantic would read as Unix timestamps."""
    if not ISO_DATE.fullmatch(str(value)):
        raise ValueError("expected a date in the format YYYY-MM-DD")
    return value


CalendarDate = Annotated[date, BeforeValidator(require_iso_date)]


def truncate_date(value: date, precision: DatePrecision) -> date:
    """Set the parts of `value` beyond `precision` to 1."""
    if precision is DatePrecision.YEAR:
        return value.replace(month=1, day=1)
    return value.replace(day=1) if precision is DatePrecision.MONTH else value


@dataclass(frozen=True)
class PartialDate:
    value: date
    precision: DatePrecision = DatePrecision.DAY
    approximate: bool = False

    def is_before(self, other: "PartialDate") -> bool:
        """Compare at the lower precision of the two dates."""
        length = min(
            ISO_LENGTH_BY_PRECISION[self.precision], ISO_LENGTH_BY_PRECISION[other.precision]
        )
        return self.value.isoformat()[:length] < other.value.isoformat()[:length]

    def format_year(self) -> str:
        return f"c. {self.value.year}" if self.approximate else str(self.value.year)

    def format_date(self) -> str:
        """Return the date as in "14 March 1938", "March 1938" or "c. 1938"."""
        text = str(self.value.year)
        if self.precision is not DatePrecision.YEAR:
            text = f"{MONTH_NAMES[self.value.month]} {text}"
        if self.precision is DatePrecision.DAY:
            text = f"{self.value.day} {text}"
        return f"c. {text}" if self.approximate else text


def reject_future_date(partial_date: PartialDate, field: str) -> None:
    today = datetime.now(EARLIEST_TIME_ZONE).date()
    if PartialDate(today).is_before(partial_date):
        raise DateInFutureError(f"{field} {partial_date.value} is after {today}.", field=field)
