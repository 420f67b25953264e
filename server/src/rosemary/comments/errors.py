from rosemary.core.errors import ApiError


class AuthorBlockedError(ApiError):
    status_code = 403
    code = "author_blocked"


class CommentNotFoundError(ApiError):
    status_code = 404
    code = "comment_not_found"


class CommentTakenDownError(ApiError):
    status_code = 409
    code = "comment_taken_down"


class AuthorIsModeratorError(ApiError):
    status_code = 409
    code = "author_is_moderator"
