from rosemary.core.errors import ApiError


class TimelineFullError(ApiError):
    status_code = 409
    code = "timeline_full"
