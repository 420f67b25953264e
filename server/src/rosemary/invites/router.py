from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from rosemary.accounts.dependencies import NewResourceId, VerifiedUser
from rosemary.core.context import Context
from rosemary.core.pagination import Page
from rosemary.core.transactions import DatabaseSession
from rosemary.invites import membership, queries, receiving, sending
from rosemary.invites.landing_page import render_landing_page
from rosemary.invites.schemas import (
    InviteCreate,
    InviteResponse,
    InviteTokenRequest,
    InviteUpdate,
    ReceivedInviteResponse,
    SentInviteResponse,
)
from rosemary.memorials.access import Permission, require_permission

router = APIRouter(tags=["invites"])


@router.get("/memorials/{memorial_id}/invites")
async def list_invites(
    memorial_id: UUID, user: VerifiedUser, session: DatabaseSession
) -> Page[SentInviteResponse]:
    await require_permission(session, memorial_id, user.id, Permission.MANAGE)
    return Page(items=await queries.list_sent_invites(session, memorial_id), next_cursor=None)


@router.post("/memorials/{memorial_id}/invites", status_code=201)
async def create_invite(
    memorial_id: UUID,
    body: InviteCreate,
    user: VerifiedUser,
    invite_id: NewResourceId,
    session: DatabaseSession,
    context: Context,
) -> InviteResponse:
    invite = await sending.create_invite(
        session, context.settings, invite_id, memorial_id, user, body
    )
    return InviteResponse.model_validate(invite)


@router.post("/invites/{invite_id}/resend")
async def resend_invite(
    invite_id: UUID, user: VerifiedUser, session: DatabaseSession, context: Context
) -> InviteResponse:
    invite = await sending.lock_sent_invite(session, invite_id, user.id)
    await sending.resend_invite(session, context.settings, invite, user)
    return InviteResponse.model_validate(invite)


@router.patch("/invites/{invite_id}")
async def update_invite(
    invite_id: UUID, body: InviteUpdate, user: VerifiedUser, session: DatabaseSession
) -> InviteResponse:
    invite = await sending.lock_sent_invite(session, invite_id, user.id)
    await sending.change_invite_role(session, invite, body.role)
    return InviteResponse.model_validate(invite)


@router.delete("/invites/{invite_id}", status_code=204)
async def revoke_invite(invite_id: UUID, user: VerifiedUser, session: DatabaseSession) -> None:
    invite = await sending.lock_sent_invite(session, invite_id, user.id)
    await membership.revoke_invite(session, invite)


@router.get("/me/invites")
async def list_received_invites(
    user: VerifiedUser, session: DatabaseSession
) -> Page[ReceivedInviteResponse]:
    return Page(items=await queries.list_received_invites(session, user), next_cursor=None)


@router.post("/invites/accept")
async def accept_invite(
    body: InviteTokenRequest, user: VerifiedUser, session: DatabaseSession
) -> InviteResponse:
    return InviteResponse.model_validate(await receiving.accept_invite(session, body.token, user))


@router.post("/invites/decline", status_code=204)
async def decline_invite(
    body: InviteTokenRequest, user: VerifiedUser, session: DatabaseSession
) -> None:
    await receiving.decline_invite(session, body.token, user)


@router.post("/memorials/{memorial_id}/leave", status_code=204)
async def leave_memorial(memorial_id: UUID, user: VerifiedUser, session: DatabaseSession) -> None:
    await receiving.leave_memorial(session, memorial_id, user.id)


@router.get("/i/{token}", include_in_schema=False)
async def show_invite_page(token: str, session: DatabaseSession, context: Context) -> HTMLResponse:
    return await render_landing_page(session, context.settings, token)
