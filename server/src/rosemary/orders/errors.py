from rosemary.core.errors import ApiError


class OrderNotFoundError(ApiError):
    status_code = 404
    code = "order_not_found"


class CartEmptyError(ApiError):
    status_code = 422
    code = "cart_empty"


class CartChangedError(ApiError):
    status_code = 409
    code = "cart_changed"


class EngravingNotConfirmedError(ApiError):
    status_code = 422
    code = "engraving_not_confirmed"


class OrderNotCancellableError(ApiError):
    status_code = 409
    code = "order_not_cancellable"


class OrderStatusConflictError(ApiError):
    """A staff action that the order's current state does not allow."""

    status_code = 409
    code = "order_status_conflict"
