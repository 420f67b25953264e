from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.memorials.dates import DatePrecision
from rosemary.memorials.models import Memorial
from rosemary.reminders.errors import ReminderDayUnknownError
from rosemary.reminders.models import Reminder
from rosemary.reminders.schemas import ReminderResponse, ReminderUpdate


async def load_reminder(
    session: AsyncSession, memorial: Memorial, user_id: UUID
) -> ReminderResponse:
    reminder = await session.get(Reminder, (memorial.id, user_id))
    has_birth_day = memorial.birth_date_precision is DatePrecision.DAY
    has_passing_day = memorial.passing_date_precision is DatePrecision.DAY
    return ReminderResponse(
        birthday=reminder is not None and reminder.birthday and has_birth_day,
        anniversary=reminder is not None and reminder.anniversary and has_passing_day,
        time_zone=reminder.time_zone if reminder else None,
        is_birthday_available=has_birth_day,
        is_anniversary_available=has_passing_day,
    )


async def save_reminder(
    session: AsyncSession, memorial: Memorial, user_id: UUID, request: ReminderUpdate
) -> None:
    if request.birthday and memorial.birth_date_precision is not DatePrecision.DAY:
        raise ReminderDayUnknownError("birthDatePrecision is not day.", field="birthday")
    if request.anniversary and memorial.passing_date_precision is not DatePrecision.DAY:
        raise ReminderDayUnknownError("passingDatePrecision is not day.", field="anniversary")
    await session.execute(
        insert(Reminder)
        .values(memorial_id=memorial.id, user_id=user_id, **dict(request))
        .on_conflict_do_update(
            index_elements=[Reminder.memorial_id, Reminder.user_id], set_=dict(request)
        )
    )
