from rosemary.core.errors import ApiError

TEXT_FIELD = "engravingText"


class ProductUnavailableError(ApiError):
    status_code = 422
    code = "product_unavailable"


class ShippingUnavailableError(ApiError):
    status_code = 422
    code = "shipping_unavailable"


class EngravingTooLongError(ApiError):
    status_code = 422
    code = "engraving_too_long"


class EngravingCharacterMissingError(ApiError):
    status_code = 422
    code = "engraving_character_missing"


class EngravingCharacterInvisibleError(ApiError):
    status_code = 422
    code = "engraving_character_invisible"


class EngravingLineTooWideError(ApiError):
    status_code = 422
    code = "engraving_line_too_wide"


class EngravingTooManyLinesError(ApiError):
    status_code = 422
    code = "engraving_too_many_lines"


class QrCodeTooLargeError(ApiError):
    status_code = 422
    code = "qr_code_too_large"
