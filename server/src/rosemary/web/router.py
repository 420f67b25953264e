from fastapi import APIRouter

from rosemary.web import app_links, home_page, memorial_page, site_files

router = APIRouter(include_in_schema=False)
router.include_router(memorial_page.router)
router.include_router(home_page.router)
router.include_router(site_files.router)
router.include_router(app_links.router)
