from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from rosemary.core.context import Context
from rosemary.core.pages import create_page_environment, render_page
from rosemary.core.schemas import ApiModel

router = APIRouter(tags=["legal"])
templates = create_page_environment("rosemary.legal")


class OperatorResponse(ApiModel):
    name: str
    address: str
    support_email: str


@router.get("/operator")
async def get_operator(context: Context) -> OperatorResponse:
    settings = context.settings
    return OperatorResponse(
        name=settings.operator_name,
        address=settings.operator_address,
        support_email=settings.support_email,
    )


@router.get("/privacy", include_in_schema=False)
async def render_privacy_page(context: Context) -> HTMLResponse:
    return render_page(templates.get_template("privacy.html"), context.settings)


@router.get("/terms", include_in_schema=False)
async def render_terms_page(context: Context) -> HTMLResponse:
    return render_page(templates.get_template("terms.html"), context.settings)
