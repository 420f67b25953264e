from rosemary.core.errors import ApiError


class AddressNotFoundError(ApiError):
    status_code = 404
    code = "address_not_found"


class AddressLimitReachedError(ApiError):
    status_code = 409
    code = "address_limit_reached"
