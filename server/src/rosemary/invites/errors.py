from rosemary.core.errors import ApiError


class InviteEmailMismatchError(ApiError):
    status_code = 403
    code = "invite_email_mismatch"


class InviteRevokedError(ApiError):
    status_code = 403
    code = "invite_revoked"


class InviteNotFoundError(ApiError):
    status_code = 404
    code = "invite_not_found"


class AlreadyInvitedError(ApiError):
    status_code = 409
    code = "already_invited"


class AlreadyMemberError(ApiError):
    status_code = 409
    code = "already_member"


class InviteNotPendingError(ApiError):
    status_code = 409
    code = "invite_not_pending"


class OwnerCannotLeaveError(ApiError):
    status_code = 409
    code = "owner_cannot_leave"


class InviteLimitReachedError(ApiError):
    status_code = 409
    code = "invite_limit_reached"
