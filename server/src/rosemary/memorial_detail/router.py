from typing import Any
from uuid import UUID

from fastapi import APIRouter, Request, Response

from rosemary.accounts.dependencies import CurrentUser, OptionalToken
from rosemary.accounts.tokens import identify_viewer
from rosemary.core.context import AppContext, Context
from rosemary.core.pagination import Page
from rosemary.core.transactions import DatabaseSession
from rosemary.memorial_detail.cache import load_body
from rosemary.memorial_detail.member_list import list_member_memorials
from rosemary.memorial_detail.schemas import MemorialDetail, MemorialListItem
from rosemary.memorials.batched_access import require_view_permission

router = APIRouter(tags=["memorials"])

DETAIL_HEADERS = {"Cache-Control": "private, no-cache"}
DETAIL_RESPONSES: dict[int | str, dict[str, Any]] = {
    304: {"description": "The response matches the ETag in If-None-Match."}
}


async def build_detail_response(
    request: Request, context: AppContext, token: str | None, id_or_slug: UUID | str
) -> Response:
    user_id = await identify_viewer(context, token)
    access = await require_view_permission(context, id_or_slug, user_id)
    body = await load_body(context, access, "json", MemorialDetail.model_dump_json)
    return body.build_response(request, "application/json", DETAIL_HEADERS)


@router.get("/memorials")
async def list_memorials(
    user: CurrentUser, session: DatabaseSession, context: Context
) -> Page[MemorialListItem]:
    """List the memorials that the caller owns or was invited to, newest first."""
    items = await list_member_memorials(session, context.settings, user.id)
    return Page(items=items, next_cursor=None)


@router.get(
    "/memorials/by-slug/{qr_slug}", response_model=MemorialDetail, responses=DETAIL_RESPONSES
)
async def get_memorial_by_slug(
    qr_slug: str, request: Request, token: OptionalToken, context: Context
) -> Response:
    return await build_detail_response(request, context, token, qr_slug)


@router.get("/memorials/{memorial_id}", response_model=MemorialDetail, responses=DETAIL_RESPONSES)
async def get_memorial(
    memorial_id: UUID, request: Request, token: OptionalToken, context: Context
) -> Response:
    return await build_detail_response(request, context, token, memorial_id)
