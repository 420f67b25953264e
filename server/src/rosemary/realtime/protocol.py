"""The subscription request, its confirmation, and the close codes."""

from enum import IntEnum
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect, WebSocketException
from pydantic import Field, ValidationError

from rosemary.core.schemas import ApiModel

MAX_MESSAGE_BYTES = 8192
MAX_MEMORIAL_COUNT = 100


class CloseCode(IntEnum):
    INVALID_MESSAGE = 1008
    MESSAGE_TOO_LARGE = 1009
    EVENTS_MISSED = 1012
    UNAUTHENTICATED = 4401
    RATE_LIMITED = 4429


class SubscriptionRequest(ApiModel):
    token: str | None = None
    memorial_ids: list[UUID] = Field(max_length=MAX_MEMORIAL_COUNT)


class SubscriptionConfirmation(ApiModel):
    resource: str = "subscribed"
    content_versions: dict[UUID, int]


async def receive_request(websocket: WebSocket) -> SubscriptionRequest:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    payload = message.get("bytes") or (message.get("text") or "").encode()
    if len(payload) > MAX_MESSAGE_BYTES:
        raise WebSocketException(
            CloseCode.MESSAGE_TOO_LARGE, f"The message exceeds {MAX_MESSAGE_BYTES} bytes."
        )
    try:
        return SubscriptionRequest.model_validate_json(payload)
    except ValidationError as error:
        raise WebSocketException(
            CloseCode.INVALID_MESSAGE,
            f"Expected JSON with token and at most {MAX_MEMORIAL_COUNT} UUIDs in memorialIds.",
        ) from error
