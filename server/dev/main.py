"""Development entry point of the API."""

from fastapi.middleware.cors import CORSMiddleware

from dev import inbox, store
from dev.fake_payments.router import router as fake_payments_router
from dev.services import create_dev_services
from dev.settings import DevSettings
from rosemary.app import create_app

settings = DevSettings()
app = create_app(settings, create_dev_services(settings))
app.include_router(inbox.router)
app.include_router(store.router)
app.include_router(fake_payments_router)
# The browser preview has its own origin. Phones need no CORS.
app.add_middleware(
    CORSMiddleware,
    allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["*"],
)
