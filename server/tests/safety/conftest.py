"""One memorial with a resource of every kind, and the credentials of each actor."""

from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import insert, select, update

from dev.store import FakePurchaseCreate, create_fake_purchase
from rosemary.accounts.models import User
from rosemary.backoffice.dependencies import COOKIE_NAME, create_csrf_token
from rosemary.core.database import get_current_time
from rosemary.core.signing import create_signature, hash_text
from rosemary.deletion.pages import create_confirmation_token
from rosemary.exports import card_routes
from rosemary.exports.models import ExportLink
from rosemary.memorials import media_urls
from rosemary.memorials.succession import Succession
from rosemary.orders.models import OrderItem
from rosemary.reminders.models import Reminder
from rosemary.transfers.claims import DECLINE_SIGNATURE_PURPOSE, get_signed_values
from tests.fixtures.accounts import PASSWORD, PASSWORD_HASH
from tests.safety.audiences import ALL_ACTORS, MEMBER_ACTORS
from tests.safety.route_table import REMINDERS
from tests.safety.scenario import EDITOR_MARKER, MARKUP, OWNER_MARKER, VIEWER_MARKER, Scenario

VIEWER_TEXT = f"{VIEWER_MARKER} {MARKUP}"


@pytest.fixture
def memorial_state():
    return "public"


@pytest.fixture
async def memorial(create_memorial, memorial_state):
    return await create_memorial(
        full_name=f"Ada {VIEWER_TEXT}",
        bio=VIEWER_TEXT,
        obituary=VIEWER_TEXT,
        visibility="private" if memorial_state == "private" else "public",
    )


@pytest.fixture
async def users(owner, unverified_user, create_user, execute_statement):
    users = {actor: await create_user() for actor in ("non_member", "invited", "editor", "revoked")}
    await execute_statement(update(User).values(display_name=MARKUP))
    return users | {"owner": owner, "unverified": unverified_user}


@pytest.fixture
def send_request(client, users):
    async def send_request(actor, method, path, **body):
        response = await client.request(method, path, json=body, headers=users[actor].headers)
        response.raise_for_status()

    return send_request


@pytest.fixture
async def reset_code(users, send_request, inbox):
    email = users["non_member"].email
    await send_request("non_member", "POST", "/auth/password-reset", email=email)
    return inbox.get_latest_code(email)


@pytest.fixture
async def verification_codes(users, send_request, inbox):
    """Start a change of address for each user, and return its code by actor."""
    codes = {}
    for actor in users:
        email = f"new-{actor}@example.com"
        await send_request(actor, "PATCH", "/me", email=email, currentPassword=PASSWORD)
        codes[actor] = inbox.get_latest_code(email)
    return codes


@pytest.fixture
async def content_values(
    memorial, create_timeline_event, create_media_item, create_comment, send_request
):
    event = await create_timeline_event(memorial, title=VIEWER_TEXT, description=VIEWER_TEXT)
    await create_media_item(memorial, is_profile_photo=True)
    for kind in ("audio", "video", "photo"):
        item = await create_media_item(memorial, kind, caption=VIEWER_TEXT)
    await create_comment(memorial, text=f"{EDITOR_MARKER} {MARKUP}", status="pending")
    comment = await create_comment(memorial, text=VIEWER_TEXT, author_name=VIEWER_TEXT)
    for path in (f"/memorials/{memorial.id}", f"/comments/{comment.id}"):
        await send_request("owner", "POST", f"{path}/reports", reason="other", note=MARKUP)
    return {
        "memorial_id": memorial.id,
        "qr_slug": memorial.qr_slug,
        "event_id": event.id,
        "media_id": item.id,
        "rendition": "large.webp",
        "rendition_name": "large.webp",
        "comment_id": comment.id,
        "author_id": comment.author_id,
    }


@pytest.fixture
async def invites(memorial, users, send_invite, create_accepted_invite, send_request):
    invites = {
        actor: await create_accepted_invite(memorial, users[actor], role=role)
        for actor, role in (("invited", "viewer"), ("editor", "editor"), ("revoked", "editor"))
    }
    await send_request("owner", "DELETE", f"/invites/{invites['revoked']['id']}")
    await send_invite(memorial, users["unverified"].email)
    return invites | {"pending": await send_invite(memorial, f"{OWNER_MARKER}@example.com")}


@pytest.fixture
async def claim_signature(memorial, users, invites, send_request, settings, execute_statement):
    path = f"/memorials/{memorial.id}"
    for resource in ("transfer-offer", "successor"):
        await send_request("owner", "PUT", f"{path}/{resource}", userId=str(users["invited"].id))
    await send_request("invited", "POST", f"{path}/claim")
    succession = (await execute_statement(select(Succession))).scalar_one()
    return create_signature(settings, DECLINE_SIGNATURE_PURPOSE, *get_signed_values(succession))


@pytest.fixture
async def unsubscribe_token(memorial, send_request, execute_statement):
    await send_request("owner", "PUT", f"/memorials/{memorial.id}/reminders", **REMINDERS)
    return (await execute_statement(select(Reminder.unsubscribe_token))).scalar_one()


@pytest.fixture
async def shop_values(
    memorial,
    owner,
    create_buyer,
    create_cart_item,
    buy_cart,
    transition_order,
    send_request,
    execute_statement,
):
    buyer = await create_buyer(owner)
    address = {"name": MARKUP, "line1": f"{OWNER_MARKER} {MARKUP}"}
    await send_request("owner", "PATCH", f"/addresses/{buyer.address_id}", **address)
    engraving_text = f"{OWNER_MARKER}\n<x-injected>"
    await create_cart_item(owner, memorial, engraving_text=engraving_text)
    order = await buy_cart(buyer)
    await transition_order(order, "in_production")
    order_item_id = (await execute_statement(select(OrderItem.id))).scalar_one()
    await create_cart_item(owner, memorial, engraving_text=engraving_text)
    paid_order = await buy_cart(buyer)
    cart_item = await create_cart_item(owner, memorial, engraving_text=engraving_text)
    return {
        "address_id": buyer.address_id,
        "artwork_id": "sprig",
        "item_id": cart_item.id,
        "order_id": order["id"],
        "order_item_id": order_item_id,
        "paid_order_id": paid_order["id"],
    }


@pytest.fixture
def issue_credentials(
    context,
    memorial,
    users,
    invites,
    verification_codes,
    claim_signature,
    staff,
    settings,
    execute_statement,
):
    """Return a function that gives an actor every token that they could once have been issued."""
    expires_at = get_current_time() + timedelta(days=1)
    card_expiry = int(expires_at.timestamp())

    async def issue_credentials(actor):
        user = users.get(actor)
        signed_values = (memorial.id, viewer_id := user.id if user else uuid4())
        cookie_token = staff.client.cookies[COOKIE_NAME] if actor == "staff" else "signed-out"
        export_token = uuid4().hex
        if actor in MEMBER_ACTORS:
            link = {"memorial_id": memorial.id, "owner_id": user.id, "expires_at": expires_at}
            await execute_statement(
                insert(ExportLink).values(token_hash=hash_text(export_token), **link)
            )
        purchase = create_fake_purchase(FakePurchaseCreate(account_token=viewer_id), context)
        return {
            "verification_code": verification_codes.get(actor, "000000"),
            "transaction_id": purchase.transaction_id,
            "bearer_token": user and user.token,
            "own_email": user.email if user else MARKUP,
            "cookie_token": cookie_token,
            "csrf_token": create_csrf_token(settings, cookie_token),
            "viewer_id": viewer_id,
            "media_signature": create_signature(
                settings, media_urls.SIGNATURE_PURPOSE, *signed_values
            ),
            "card_expiry": card_expiry,
            "card_signature": create_signature(
                settings, card_routes.SIGNATURE_PURPOSE, *signed_values, card_expiry
            ),
            "export_token": export_token,
            "invite_token": invites["revoked" if actor == "revoked" else "invited"]["token"],
            "signature": claim_signature if actor == "owner" else "0" * len(claim_signature),
            "deletion_token": create_confirmation_token(
                settings, User(id=viewer_id, password_hash=PASSWORD_HASH)
            ),
        }

    return issue_credentials


@pytest.fixture
async def scenario(
    app,
    client,
    memorial,
    memorial_state,
    users,
    invites,
    content_values,
    shop_values,
    reset_code,
    unsubscribe_token,
    issue_credentials,
    delete_memorial,
):
    values = {
        **content_values,
        **shop_values,
        "markup": MARKUP,
        "password": PASSWORD,
        "login_email": users["non_member"].email,
        "reset_code": reset_code,
        "editor_id": users["editor"].id,
        "invite_id": invites["pending"]["id"],
        "pending_invite_token": invites["pending"]["token"],
        "unsubscribe_token": unsubscribe_token,
        "file_name": "icon.svg",
    }
    values_by_actor = {actor: values | await issue_credentials(actor) for actor in ALL_ACTORS}
    if memorial_state == "deleted":
        await delete_memorial(memorial)
    return Scenario(app, client, values_by_actor)
