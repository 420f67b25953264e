from rosemary.core.errors import ApiError


class PaymentsUnavailableError(ApiError):
    status_code = 503
    code = "payments_unavailable"


class PaymentStatusUnknownError(ApiError):
    status_code = 503
    code = "payment_status_unknown"
