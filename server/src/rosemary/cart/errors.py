from rosemary.core.errors import ApiError


class CartItemNotFoundError(ApiError):
    status_code = 404
    code = "cart_item_not_found"


class CartFullError(ApiError):
    status_code = 409
    code = "cart_full"
