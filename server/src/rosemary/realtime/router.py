import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect

from rosemary.realtime.broker import EventBroker
from rosemary.realtime.connection import LiveConnection


@asynccontextmanager
async def run_event_broker(app: FastAPI) -> AsyncIterator[None]:
    app.state.event_broker = EventBroker(app.state.context)
    task = asyncio.create_task(app.state.event_broker.maintain_subscription())
    try:
        yield
    finally:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task


router = APIRouter(lifespan=run_event_broker)


@router.websocket("/live")
async def stream_live_events(websocket: WebSocket) -> None:
    broker: EventBroker = websocket.app.state.event_broker
    await websocket.accept()
    with broker.register_subscriber() as subscriber, suppress(WebSocketDisconnect):
        await LiveConnection(websocket, broker, subscriber).serve_client()
