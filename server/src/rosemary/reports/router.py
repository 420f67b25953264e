from uuid import UUID

from fastapi import APIRouter

from rosemary.accounts.dependencies import CurrentUser
from rosemary.core.transactions import DatabaseSession
from rosemary.reports import service
from rosemary.reports.schemas import ReportCreate

router = APIRouter(tags=["reports"])


@router.post("/memorials/{memorial_id}/reports", status_code=204)
async def report_memorial(
    memorial_id: UUID, body: ReportCreate, user: CurrentUser, session: DatabaseSession
) -> None:
    await service.report_memorial(session, memorial_id, user.id, body)


@router.post("/comments/{comment_id}/reports", status_code=204)
async def report_comment(
    comment_id: UUID, body: ReportCreate, user: CurrentUser, session: DatabaseSession
) -> None:
    await service.report_comment(session, comment_id, user.id, body)
