from rosemary.core.errors import ApiError


class ReminderDayUnknownError(ApiError):
    status_code = 422
    code = "reminder_day_unknown"
