from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from rosemary.core.schemas import ApiModel

list_time_zones = cache(available_timezones)


def require_time_zone(name: str) -> str:
    if name not in list_time_zones():
        raise ValueError("expected an IANA time zone name, such as Europe/London")
    return name


class ReminderUpdate(ApiModel):
    birthday: bool
    anniversary: bool
    time_zone: Annotated[str, AfterValidator(require_time_zone)]


class ReminderResponse(ApiModel):
    birthday: bool
    anniversary: bool
    time_zone: str | None
    is_birthday_available: bool = Field(description="The birth date has day precision.")
    is_anniversary_available: bool = Field(description="The passing date has day precision.")
