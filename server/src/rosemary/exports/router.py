"""These routes open their own short transactions, to hold none while an archive streams."""

from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Response

from rosemary.accounts.dependencies import BearerToken
from rosemary.accounts.models import User
from rosemary.accounts.tokens import authenticate_token
from rosemary.core.context import AppContext, Context
from rosemary.core.errors import ApiError, RateLimitedError
from rosemary.core.pages import render_message_page
from rosemary.core.rate_limits import RateLimit, count_attempt
from rosemary.core.tasks import enqueue_mail
from rosemary.core.transactions import open_transaction
from rosemary.exports import card_routes, links
from rosemary.exports.archive import load_archive
from rosemary.exports.mail import build_link_mail
from rosemary.exports.schemas import DownloadLinkResponse, ExportLinkCreate, ExportSizeResponse
from rosemary.memorials.access import Permission, lock_memorial

router = APIRouter(tags=["exports"])
router.include_router(card_routes.router)

EXPORTS_PER_USER = RateLimit("exports", 60, timedelta(hours=1))
SIZE_REQUESTS_PER_USER = RateLimit("export_sizes", 600, timedelta(hours=1))


async def authenticate_export(context: AppContext, token: str, limit: RateLimit) -> User:
    async with open_transaction(context) as session:
        user = await authenticate_token(session, context.settings, token)
        await count_attempt(session, limit, user.id)
        return user


@router.get("/memorials/{memorial_id}/export-size")
async def get_export_size(
    memorial_id: UUID, token: BearerToken, context: Context
) -> ExportSizeResponse:
    user = await authenticate_export(context, token, SIZE_REQUESTS_PER_USER)
    archive = await load_archive(context, memorial_id, user.id)
    return ExportSizeResponse(bytes=archive.byte_count)


@router.post("/memorials/{memorial_id}/export-links", status_code=201)
async def create_export_link(
    memorial_id: UUID,
    body: ExportLinkCreate,
    token: BearerToken,
    context: Context,
    background_tasks: BackgroundTasks,
) -> DownloadLinkResponse:
    user = await authenticate_export(context, token, EXPORTS_PER_USER)
    archive = await load_archive(context, memorial_id, user.id)
    async with open_transaction(context, background_tasks) as session:
        memorial = await lock_memorial(session, memorial_id, user.id, Permission.MANAGE)
        link = links.create_link(session, memorial, archive)
        if body.send_mail:
            mail = build_link_mail(context.settings, memorial, user, link, archive.byte_count)
            enqueue_mail(session, mail)
    return link


@router.get("/memorials/{memorial_id}/export", include_in_schema=False)
async def download_export(memorial_id: UUID, token: BearerToken, context: Context) -> Response:
    user = await authenticate_export(context, token, EXPORTS_PER_USER)
    return (await load_archive(context, memorial_id, user.id)).build_response()


@router.get("/exports/{token}", include_in_schema=False)
async def download_export_by_link(token: str, context: Context) -> Response:
    try:
        async with open_transaction(context) as session:
            link = await links.load_valid_link(session, token)
            await count_attempt(session, EXPORTS_PER_USER, link.owner_id)
        return (await load_archive(context, link.memorial_id, link.owner_id)).build_response()
    except RateLimitedError:
        return render_message_page(
            context.settings,
            "Please try again in an hour",
            "There have been many downloads just now. Your link still works.",
            status_code=429,
        )
    except ApiError:
        return render_message_page(
            context.settings,
            "This download link has expired",
            "The memorial’s owner can make a new one in the Rosemary app.",
            status_code=404,
        )
