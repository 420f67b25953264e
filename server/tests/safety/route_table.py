"""Every route of the server, with the actors that it admits. A new route needs a row."""

from tests.safety.audiences import (
    ANYONE,
    ANYONE_IF_PUBLIC,
    ANYONE_UNLESS_DELETED,
    EDITORS,
    MEMBERS,
    NOBODY,
    OWNER,
    OWNER_IN_ANY_STATE,
    RECIPIENT,
    RECIPIENT_AND_OWNER,
    RECIPIENT_IN_ANY_STATE,
    SIGNED_IN,
    SIGNED_IN_VIEWERS,
    STAFF,
    STAFF_UNLESS_DELETED,
    VERIFIED,
    VERIFIED_VIEWERS,
    VERIFIED_VIEWERS_EXCEPT_OWNER,
    VIEWERS,
    Route,
)

PASSWORD = {"password": "{password}"}
CREDENTIALS = {"email": "{login_email}", **PASSWORD}
MEMORIAL = {"fullName": "Tom Reed", "birthDate": "1940-01-01", "passingDate": "2020-01-01"}
EVENT = {"date": "1970-01-01", "title": "Moved house"}
REMINDERS = {"birthday": True, "anniversary": False, "timeZone": "UTC"}
ADDRESS = {"name": "N", "line1": "1 Row", "city": "Saltby", "postcode": "LE14 4QN", "country": "GB"}
PLAQUE = {
    "productId": "brass-150x100",
    "font": "roman",
    "engravingText": "Loved",
    "memorialId": "{memorial_id}",
}
MEDIA_SIGNATURE = {"viewer": "{viewer_id}", "signature": "{media_signature}"}
CARD_SIGNATURE = {
    "paperSize": "a4",
    "viewer": "{viewer_id}",
    "expires": "{card_expiry}",
    "signature": "{card_signature}",
}
CSRF = {"csrf_token": "{csrf_token}"}

ROUTES = {
    # Accounts and plans
    "POST /auth/signup": Route(ANYONE, {"email": "n@example.com", "displayName": "N", **PASSWORD}),
    "POST /auth/login": Route(ANYONE, CREDENTIALS),
    "POST /auth/restore": Route(ANYONE, CREDENTIALS),
    "POST /auth/logout": Route(SIGNED_IN),
    "POST /auth/verify": Route(SIGNED_IN, {"code": "{verification_code}"}),
    "POST /auth/resend-code": Route(SIGNED_IN),
    "POST /auth/password-reset": Route(ANYONE, {"email": "{login_email}"}),
    "POST /auth/password-reset/confirm": Route(ANYONE, CREDENTIALS | {"code": "{reset_code}"}),
    "GET /me": Route(SIGNED_IN),
    "PATCH /me": Route(SIGNED_IN, {"email": "n@example.com", "currentPassword": "{password}"}),
    "DELETE /me": Route(SIGNED_IN, PASSWORD),
    "DELETE /me/pending-email": Route(SIGNED_IN),
    "POST /me/password": Route(
        SIGNED_IN, {"currentPassword": "{password}", "newPassword": "x" * 8}
    ),
    "GET /me/deletion-preview": Route(SIGNED_IN),
    "GET /me/usage": Route(SIGNED_IN),
    "GET /plan": Route(SIGNED_IN),
    "GET /plan/limits": Route(ANYONE),
    "POST /plan/refresh": Route(SIGNED_IN),
    "POST /plan/purchases": Route(
        VERIFIED, {"store": "app_store", "transactionId": "{transaction_id}"}
    ),
    # Memorials
    "GET /memorials": Route(SIGNED_IN),
    "POST /memorials": Route(VERIFIED, MEMORIAL),
    "GET /memorials/{memorial_id}": Route(VIEWERS),
    "GET /memorials/by-slug/{qr_slug}": Route(VIEWERS),
    "PATCH /memorials/{memorial_id}": Route(EDITORS, {"bio": "A teacher."}),
    "DELETE /memorials/{memorial_id}": Route(OWNER),
    "GET /memorials/{memorial_id}/deletion-preview": Route(OWNER),
    "POST /memorials/{memorial_id}/restore": Route(OWNER_IN_ANY_STATE),
    "GET /deleted-memorials": Route(SIGNED_IN),
    "GET /search": Route(ANYONE, query={"name": "Ada"}),
    "WEBSOCKET /live": Route(VIEWERS),
    # Timeline
    "GET /memorials/{memorial_id}/timeline-events": Route(VIEWERS),
    "POST /memorials/{memorial_id}/timeline-events": Route(EDITORS, EVENT),
    "PATCH /timeline-events/{event_id}": Route(EDITORS, EVENT),
    "POST /timeline-events/{event_id}/move": Route(EDITORS, {"afterId": None}),
    "DELETE /timeline-events/{event_id}": Route(EDITORS),
    # Media
    "GET /memorials/{memorial_id}/media": Route(VIEWERS),
    "GET /memorials/{memorial_id}/media/all": Route(EDITORS),
    "GET /memorials/{memorial_id}/quota": Route(EDITORS),
    "POST /memorials/{memorial_id}/media": Route(EDITORS, has_file=True),
    "POST /memorials/{memorial_id}/profile-photo": Route(EDITORS, has_file=True),
    "DELETE /memorials/{memorial_id}/profile-photo": Route(EDITORS),
    "GET /media/{media_id}": Route(VIEWERS),
    "PATCH /media/{media_id}": Route(EDITORS, {"caption": "At home"}),
    "POST /media/{media_id}/move": Route(EDITORS, {"afterId": None}),
    "DELETE /media/{media_id}": Route(EDITORS),
    "GET /media/{media_id}/{rendition_name}": Route(VIEWERS, query=MEDIA_SIGNATURE, is_link=True),
    "HEAD /media/{media_id}/{rendition_name}": Route(VIEWERS),
    # Comments and reports
    "GET /memorials/{memorial_id}/comments": Route(VIEWERS),
    "GET /memorials/{memorial_id}/comments/mine": Route(SIGNED_IN_VIEWERS),
    "POST /memorials/{memorial_id}/comments": Route(VERIFIED_VIEWERS, {"text": "Missed."}),
    "GET /memorials/{memorial_id}/moderation-queue": Route(EDITORS),
    "POST /comments/{comment_id}/approve": Route(EDITORS),
    "POST /comments/{comment_id}/reject": Route(EDITORS),
    "POST /comments/{comment_id}/undo": Route(EDITORS),
    "DELETE /comments/{comment_id}": Route(EDITORS),
    "POST /comments/{comment_id}/block-author": Route(EDITORS),
    "GET /memorials/{memorial_id}/blocked-authors": Route(EDITORS),
    "DELETE /memorials/{memorial_id}/blocked-authors/{author_id}": Route(EDITORS),
    "POST /memorials/{memorial_id}/reports": Route(SIGNED_IN_VIEWERS, {"reason": "spam"}),
    "POST /comments/{comment_id}/reports": Route(SIGNED_IN_VIEWERS, {"reason": "spam"}),
    # Invites
    "GET /memorials/{memorial_id}/invites": Route(OWNER),
    "POST /memorials/{memorial_id}/invites": Route(OWNER, {"email": "n@example.com"}),
    "POST /invites/{invite_id}/resend": Route(OWNER),
    "PATCH /invites/{invite_id}": Route(OWNER, {"role": "editor"}),
    "DELETE /invites/{invite_id}": Route(OWNER),
    "GET /me/invites": Route(VERIFIED),
    "POST /invites/accept": Route(
        RECIPIENT, {"token": "{invite_token}"}, refusal_statuses=(401, 403, 404, 410)
    ),
    "POST /invites/decline": Route(
        RECIPIENT_IN_ANY_STATE, {"token": "{invite_token}"}, refusal_statuses=(401, 403, 410)
    ),
    "POST /memorials/{memorial_id}/leave": Route(
        VERIFIED_VIEWERS_EXCEPT_OWNER, refusal_statuses=(401, 403, 404, 409)
    ),
    # Ownership
    "GET /transfers": Route(SIGNED_IN),
    "GET /memorials/{memorial_id}/ownership": Route(MEMBERS),
    "PUT /memorials/{memorial_id}/transfer-offer": Route(OWNER, {"userId": "{editor_id}"}),
    "DELETE /memorials/{memorial_id}/transfer-offer": Route(OWNER),
    # For the owner, this is the repeat of an acceptance, and changes nothing.
    "POST /memorials/{memorial_id}/transfer-offer/accept": Route(RECIPIENT_AND_OWNER),
    "POST /memorials/{memorial_id}/transfer-offer/decline": Route(RECIPIENT),
    "PUT /memorials/{memorial_id}/successor": Route(OWNER, {"userId": "{editor_id}"}),
    "DELETE /memorials/{memorial_id}/successor": Route(OWNER),
    "POST /memorials/{memorial_id}/claim": Route(RECIPIENT),
    "DELETE /memorials/{memorial_id}/claim": Route(RECIPIENT),
    "POST /memorials/{memorial_id}/claim/decline": Route(OWNER),
    # Reminders and exports
    "GET /memorials/{memorial_id}/reminders": Route(SIGNED_IN_VIEWERS),
    "PUT /memorials/{memorial_id}/reminders": Route(VERIFIED_VIEWERS, REMINDERS),
    "POST /memorials/{memorial_id}/card-links": Route(VIEWERS, {"paperSize": "a4"}),
    "GET /memorials/{memorial_id}/card.pdf": Route(VIEWERS, query=CARD_SIGNATURE, is_link=True),
    "POST /memorials/{memorial_id}/export-links": Route(OWNER, {"sendMail": True}),
    "GET /memorials/{memorial_id}/export-size": Route(OWNER),
    "GET /memorials/{memorial_id}/export": Route(OWNER),
    "GET /exports/{token}": Route(OWNER, is_link=True),
    # Shop. The address, the cart item and the order belong to the memorial's owner.
    "GET /products": Route(ANYONE),
    "GET /artworks/{artwork_id}.svg": Route(ANYONE),
    "GET /countries": Route(ANYONE),
    "POST /plaque-layouts": Route(VIEWERS, PLAQUE),
    "GET /addresses": Route(SIGNED_IN),
    "POST /addresses": Route(VERIFIED, ADDRESS),
    "PATCH /addresses/{address_id}": Route(OWNER_IN_ANY_STATE, {"city": "Melton"}),
    "DELETE /addresses/{address_id}": Route(OWNER_IN_ANY_STATE),
    "GET /cart": Route(SIGNED_IN),
    "POST /cart/items": Route(VERIFIED_VIEWERS, PLAQUE),
    "PATCH /cart/items/{item_id}": Route(OWNER, {"quantity": 2}),
    "DELETE /cart/items/{item_id}": Route(OWNER_IN_ANY_STATE),
    "GET /cart/items/{item_id}/proof.svg": Route(OWNER),
    "POST /orders": Route(
        OWNER,
        {"addressId": "{address_id}", "engravingConfirmed": True},
        refusal_statuses=(401, 403, 404, 409),
    ),
    "GET /orders": Route(SIGNED_IN),
    "GET /orders/{order_id}": Route(OWNER_IN_ANY_STATE),
    "POST /orders/{order_id}/confirm-payment": Route(OWNER_IN_ANY_STATE),
    "POST /orders/{order_id}/cancel": Route(OWNER_IN_ANY_STATE),
    "POST /webhooks/payments": Route(NOBODY, {"paymentId": "1"}, refusal_statuses=(400,)),
    # Web pages and files
    "GET /": Route(ANYONE, query={"code": "{markup}"}, admitted_status=404),
    "GET /m/{qr_slug}": Route(ANYONE_IF_PUBLIC),
    "GET /i/{token}": Route(ANYONE_UNLESS_DELETED),
    "GET /claims/{memorial_id}/{signature}": Route(OWNER_IN_ANY_STATE),
    "POST /claims/{memorial_id}/{signature}": Route(OWNER_IN_ANY_STATE),
    "GET /unsubscribe/{token}": Route(ANYONE),
    "POST /unsubscribe/{token}": Route(ANYONE),
    "GET /orders/{order_id}/return": Route(ANYONE),
    "GET /delete-account": Route(ANYONE),
    "POST /delete-account": Route(
        SIGNED_IN, form={"email": "{own_email}", **PASSWORD}, refusal_statuses=(400,)
    ),
    "POST /delete-account/confirm": Route(
        SIGNED_IN, form={"token": "{deletion_token}"}, refusal_statuses=(400,)
    ),
    "GET /operator": Route(ANYONE),
    "GET /privacy": Route(ANYONE),
    "GET /terms": Route(ANYONE),
    "GET /static/{file_name}": Route(ANYONE),
    "GET /favicon.ico": Route(ANYONE),
    "GET /robots.txt": Route(ANYONE),
    "GET /.well-known/apple-app-site-association": Route(ANYONE),
    "GET /.well-known/assetlinks.json": Route(ANYONE),
    "GET /openapi.json": Route(ANYONE),
    "GET /health": Route(ANYONE),
    "GET /ready": Route(ANYONE),
    # Back office
    "GET /staff/login": Route(ANYONE),
    "POST /staff/login": Route(ANYONE, form=CSRF | {"email": "{markup}"}, admitted_status=401),
    "POST /staff/logout": Route(STAFF, form=CSRF),
    "GET /staff": Route(STAFF),
    "GET /staff/log": Route(STAFF),
    "GET /staff/orders": Route(STAFF),
    "GET /staff/refunds": Route(STAFF),
    "GET /staff/orders/{order_id}": Route(STAFF),
    "GET /staff/orders/{order_id}/items/{item_id}/production-file": Route(
        STAFF_UNLESS_DELETED, refusal_statuses=(409,)
    ),
    "POST /staff/orders/{order_id}/status": Route(
        STAFF, form=CSRF | {"status": "shipped", "tracking_number": "{markup}"}
    ),
    "POST /staff/orders/{order_id}/tracking-number": Route(STAFF, form=CSRF, admitted_status=409),
    "POST /staff/orders/{order_id}/retry-refund": Route(STAFF, form=CSRF, admitted_status=409),
    "GET /staff/reports": Route(STAFF),
    "GET /staff/takedowns": Route(STAFF),
    "GET /staff/memorials/{memorial_id}": Route(STAFF),
    "POST /staff/memorials/{memorial_id}": Route(STAFF, form=CSRF | {"decision": "take_down"}),
    "GET /staff/comments/{comment_id}": Route(STAFF),
    "POST /staff/comments/{comment_id}": Route(STAFF, form=CSRF | {"decision": "take_down"}),
    "GET /staff/media/{media_id}/{rendition}": Route(STAFF),
}
