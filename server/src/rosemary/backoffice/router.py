from fastapi import APIRouter, Depends, Response
from fastapi.responses import RedirectResponse

from rosemary.backoffice import login_routes, order_routes, report_routes
from rosemary.backoffice.audit_log import list_log_entries
from rosemary.backoffice.dependencies import get_current_staff, verify_csrf_token
from rosemary.backoffice.pages import Pagination, Renderer, convert_errors_to_pages
from rosemary.core.transactions import DatabaseSession

router = APIRouter(
    prefix="/staff",
    include_in_schema=False,
    dependencies=[Depends(convert_errors_to_pages, scope="function"), Depends(verify_csrf_token)],
)
router.include_router(login_routes.router)
router.include_router(order_routes.router, dependencies=[Depends(get_current_staff)])
router.include_router(report_routes.router, dependencies=[Depends(get_current_staff)])


@router.get("", dependencies=[Depends(get_current_staff)])
async def redirect_to_order_queue() -> Response:
    return RedirectResponse("/staff/orders", 303)


@router.get("/log")
async def show_staff_log(
    renderer: Renderer, pagination: Pagination, session: DatabaseSession
) -> Response:
    rows = await list_log_entries(session, pagination.offset, pagination.limit)
    return await renderer.render_page("log.html", rows=rows, pagination=pagination)
