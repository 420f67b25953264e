from rosemary.core.errors import ApiError


class RecipientNotMemberError(ApiError):
    status_code = 422
    code = "recipient_not_member"


class TransferOfferNotFoundError(ApiError):
    status_code = 404
    code = "transfer_offer_not_found"


class NotSuccessorError(ApiError):
    status_code = 403
    code = "not_successor"
