import contextlib
import re
from typing import Annotated
from uuid import UUID

import aiofiles.os
from fastapi import APIRouter, Form, Response
from fastapi.responses import FileResponse, RedirectResponse

from rosemary.backoffice.audit_log import record_action
from rosemary.backoffice.dependencies import CurrentStaff
from rosemary.backoffice.models import StaffAction
from rosemary.backoffice.pages import NO_STORE_HEADERS, Pagination, Renderer
from rosemary.comments.queries import list_approved_comments
from rosemary.core.context import Context
from rosemary.core.errors import NotFoundError
from rosemary.core.transactions import DatabaseSession
from rosemary.media.editing import load_item
from rosemary.media.listing import load_media_items
from rosemary.media.models import MediaItem, MediaStatus
from rosemary.media.paths import Rendition, get_rendition_path
from rosemary.media.rendition_routes import MEDIA_TYPE_BY_RENDITION
from rosemary.memorials.errors import MemorialNotFoundError
from rosemary.memorials.models import Memorial
from rosemary.memorials.slugs import normalize_slug
from rosemary.reports import queries
from rosemary.reports.decisions import Decision, apply_comment_decision, apply_memorial_decision
from rosemary.timeline.service import load_events

router = APIRouter()

MEMORIAL_LINK_PATTERN = re.compile(r"/m/([\w-]+)", re.IGNORECASE)


def parse_slug(code_or_link: str) -> str:
    match = MEMORIAL_LINK_PATTERN.search(code_or_link)
    return normalize_slug(match[1] if match else code_or_link)


def redirect_to_reports(applied_decision: Decision | None) -> Response:
    return RedirectResponse(f"/staff/reports?result={applied_decision or 'unchanged'}", 303)


@router.get("/reports")
async def show_reported_content(
    renderer: Renderer,
    pagination: Pagination,
    session: DatabaseSession,
    code: str = "",
    result: str = "",
) -> Response:
    with contextlib.suppress(MemorialNotFoundError, NotFoundError):
        has_slug = Memorial.qr_slug == parse_slug(code)
        memorial = await queries.get_reviewable_memorial(session, has_slug)
        return RedirectResponse(f"/staff/memorials/{memorial.id}", 303)
    rows = await queries.list_reported_content(session, pagination.offset, pagination.limit)
    return await renderer.render_page(
        "reports.html", rows=rows, pagination=pagination, unmatched_code=code, result=result
    )


@router.get("/takedowns")
async def show_taken_down_content(
    renderer: Renderer, pagination: Pagination, session: DatabaseSession
) -> Response:
    rows = await queries.list_taken_down_content(session, pagination.offset, pagination.limit)
    return await renderer.render_page("takedowns.html", rows=rows, pagination=pagination)


@router.get("/memorials/{memorial_id}")
async def show_memorial_review(
    memorial_id: UUID,
    account: CurrentStaff,
    renderer: Renderer,
    session: DatabaseSession,
    cursor: str | None = None,
) -> Response:
    memorial = await queries.get_reviewable_memorial(session, Memorial.id == memorial_id)
    record_action(session, account, StaffAction.VIEW, memorial)
    is_ready = MediaItem.status == MediaStatus.READY
    return await renderer.render_page(
        "memorial.html",
        memorial=memorial,
        reports=await queries.list_open_reports(session, memorial_id, None),
        timeline_events=await load_events(session, memorial_id),
        media_items=await load_media_items(session, memorial_id, is_ready),
        comments=await list_approved_comments(session, memorial_id, cursor),
    )


@router.get("/media/{media_id}/{rendition}")
async def get_review_rendition(
    media_id: UUID, rendition: Rendition, session: DatabaseSession, context: Context
) -> Response:
    item = await load_item(session, media_id)
    await queries.get_reviewable_memorial(session, Memorial.id == item.memorial_id)
    path = get_rendition_path(context.settings, item, rendition)
    if not await aiofiles.os.path.exists(path):
        raise NotFoundError(f"Media item {media_id} has no rendition {rendition}.")
    media_type = MEDIA_TYPE_BY_RENDITION[rendition]
    return FileResponse(path, headers=NO_STORE_HEADERS, media_type=media_type)


@router.post("/memorials/{memorial_id}")
async def submit_memorial_decision(
    memorial_id: UUID,
    decision: Annotated[Decision, Form()],
    account: CurrentStaff,
    session: DatabaseSession,
    context: Context,
) -> Response:
    memorial = await queries.get_reviewable_memorial(session, Memorial.id == memorial_id)
    if not await apply_memorial_decision(session, context.settings, memorial_id, decision):
        return redirect_to_reports(None)
    record_action(session, account, StaffAction(decision), memorial)
    return redirect_to_reports(decision)


@router.get("/comments/{comment_id}")
async def show_comment_review(
    comment_id: UUID, account: CurrentStaff, renderer: Renderer, session: DatabaseSession
) -> Response:
    comment = await queries.get_reviewable_comment(session, comment_id)
    record_action(session, account, StaffAction.VIEW, comment)
    return await renderer.render_page(
        "comment.html",
        comment=comment,
        memorial=await session.get_one(Memorial, comment.memorial_id),
        reports=await queries.list_open_reports(session, comment.memorial_id, comment_id),
    )


@router.post("/comments/{comment_id}")
async def submit_comment_decision(
    comment_id: UUID,
    decision: Annotated[Decision, Form()],
    account: CurrentStaff,
    session: DatabaseSession,
    context: Context,
) -> Response:
    comment = await queries.get_reviewable_comment(session, comment_id)
    if not await apply_comment_decision(session, context.settings, comment_id, decision):
        return redirect_to_reports(None)
    record_action(session, account, StaffAction(decision), comment)
    return redirect_to_reports(decision)
