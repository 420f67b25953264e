"""Sends each reminder once, on its day in the recipient's time zone."""

import calendar
from collections import defaultdict
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, and_, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from rosemary.accounts.models import User
from rosemary.core.context import AppContext
from rosemary.core.database import get_current_time
from rosemary.core.jobs import register_periodic_job
from rosemary.core.settings import Settings
from rosemary.core.tasks import enqueue_mail
from rosemary.core.transactions import open_transaction
from rosemary.memorials.access import Permission, require_permission
from rosemary.memorials.dates import DatePrecision
from rosemary.memorials.errors import MemorialPrivateError, MemorialRemovedError
from rosemary.memorials.models import Memorial
from rosemary.reminders.mail import build_reminder_mail, describe_day
from rosemary.reminders.models import Reminder

# Mail is sent in the first of these local hours, or after an outage in a later one.
SENDING_HOURS = range(8, 21)


def build_recurrence_filter(
    date_column: InstrumentedAttribute[date],
    precision_column: InstrumentedAttribute[DatePrecision],
    today: date,
) -> ColumnElement[bool]:
    """Match the dates of earlier years that recur on `today`."""
    month_days = [f"{today:%m-%d}"]
    if month_days == ["02-28"] and not calendar.isleap(today.year):
        month_days.append("02-29")
    return and_(
        precision_column == DatePrecision.DAY,
        date_column < today,
        func.to_char(date_column, "MM-DD").in_(month_days),
    )


async def enqueue_due_reminders(
    session: AsyncSession, settings: Settings, today: date, time_zones: list[str]
) -> None:
    birthday_is_due = Reminder.birthday & build_recurrence_filter(
        Memorial.birth_date, Memorial.birth_date_precision, today
    )
    anniversary_is_due = Reminder.anniversary & build_recurrence_filter(
        Memorial.passing_date, Memorial.passing_date_precision, today
    )
    rows = await session.execute(
        select(Reminder, Memorial, User.email, birthday_is_due, anniversary_is_due)
        .join_from(Reminder, Memorial)
        .join(User, User.id == Reminder.user_id)
        .where(
            Reminder.time_zone.in_(time_zones),
            or_(Reminder.last_processed_on.is_(None), Reminder.last_processed_on < today),
            or_(birthday_is_due, anniversary_is_due),
            User.deleted_at.is_(None),
        )
        .with_for_update(of=Reminder, skip_locked=True)
    )
    for reminder, memorial, email, is_birthday, is_anniversary in rows:
        reminder.last_processed_on = today
        try:
            await require_permission(session, memorial.id, reminder.user_id, Permission.VIEW)
        except (MemorialPrivateError, MemorialRemovedError):
            continue
        description = describe_day(memorial.full_name, is_birthday, is_anniversary)
        mail = build_reminder_mail(settings, reminder, memorial, email, description)
        tomorrow = today + timedelta(days=1)
        mail.expires_at = datetime.combine(tomorrow, time.min, ZoneInfo(reminder.time_zone))
        enqueue_mail(session, mail)


@register_periodic_job(timedelta(minutes=15))
async def send_due_reminders(context: AppContext) -> None:
    now = get_current_time()
    time_zones_by_date = defaultdict(list)
    async with open_transaction(context) as session:
        for time_zone in await session.scalars(select(Reminder.time_zone).distinct()):
            local_time = now.astimezone(ZoneInfo(time_zone))
            if local_time.hour in SENDING_HOURS:
                time_zones_by_date[local_time.date()].append(time_zone)
        for today, time_zones in time_zones_by_date.items():
            await enqueue_due_reminders(session, context.settings, today, time_zones)
