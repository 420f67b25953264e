"""Gives each request an id, and logs its outcome."""

import logging
import time
from uuid import uuid4

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.contextvars import bind_contextvars

from rosemary.core.errors import InternalError

logger = logging.getLogger(__name__)

REQUEST_ID_HEADER = "X-Request-ID"


class RequestLogMiddleware:
    """Logs the handler's name, because a path or a query string can hold a token or a name."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            await self.app(scope, receive, send)
            return
        request_id, start_time = uuid4().hex, time.perf_counter()
        status = InternalError.status_code if scope["type"] == "http" else None
        # The id stays bound for the rest of the task, in which Uvicorn logs an exception.
        bind_contextvars(request_id=request_id)

        async def send_message(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message).append(REQUEST_ID_HEADER, request_id)
            await send(message)

        try:
            await self.app(scope, receive, send_message)
        finally:
            fields = {
                "method": scope.get("method"),
                "operation": getattr(scope.get("route"), "name", None),
                "status": status,
                "duration_ms": round((time.perf_counter() - start_time) * 1000),
            }
            logger.info("Request finished", extra=fields)
