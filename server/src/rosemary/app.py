"""Builds the FastAPI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from rosemary.core.body_limit import BodyLimitErrorMiddleware
from rosemary.core.celery_app import create_celery
from rosemary.core.context import open_context
from rosemary.core.discovery import import_feature_modules
from rosemary.core.engine import create_database_engine
from rosemary.core.error_handlers import register_error_handlers
from rosemary.core.errors import ErrorResponse
from rosemary.core.garbage_collection import limit_garbage_collection
from rosemary.core.request_log import RequestLogMiddleware
from rosemary.core.services import Services
from rosemary.core.settings import Settings

# Holds the longest obituary and its previous value with every character escaped.
MAX_BODY_BYTES = 1024 * 1024
# Routers are tried in order, so those that visitors use most come first.
PRIORITY_PACKAGES = ("rosemary.media", "rosemary.memorial_detail", "rosemary.web")


def create_app(settings: Settings, services: Services) -> FastAPI:
    @asynccontextmanager
    async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
        engine = create_database_engine(settings, is_pooled=True)
        with create_celery(settings) as celery:
            async with open_context(settings, services, engine, celery) as context:
                app.state.context = context
                with limit_garbage_collection():
                    yield

    app = FastAPI(
        title="Rosemary",
        version=version("rosemary"),
        lifespan=manage_lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        docs_url=None,
        redoc_url=None,
    )
    # A route's `max_body_size` overrides this limit.
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    app.add_middleware(BodyLimitErrorMiddleware)
    app.add_middleware(ProxyHeadersMiddleware, trusted_hosts=settings.trusted_proxies)
    app.add_middleware(RequestLogMiddleware)
    register_error_handlers(app)
    import_feature_modules("models")
    import_feature_modules("tasks")
    modules = import_feature_modules("router")
    for module in sorted(modules, key=lambda module: module.__package__ not in PRIORITY_PACKAGES):
        app.include_router(module.router)
    return app
