"""Gives the 413 response of Starlette's body limit the API's error format."""

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from rosemary.core.errors import PayloadTooLargeError


class BodyLimitErrorMiddleware:
    """Replaces the plain-text 413 that Starlette sends when Content-Length exceeds the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_message(message: Message) -> None:
            nonlocal is_replaced
            if message.get("status") == PayloadTooLargeError.status_code:
                is_replaced = Headers(raw=message["headers"])["content-type"].startswith("text/")
                if is_replaced:
                    error = PayloadTooLargeError("Content-Length exceeds the route's body limit.")
                    await error.build_response()(scope, receive, send)
            if not is_replaced:
                await send(message)

        await self.app(scope, receive, send_message)
