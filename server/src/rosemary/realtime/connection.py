"""Serves one WebSocket. It uses a database connection only while it checks access."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass, field
from datetime import timedelta
from uuid import UUID

from fastapi import WebSocket, WebSocketException
from sqlalchemy.ext.asyncio import AsyncConnection

from rosemary.accounts.errors import UnauthenticatedError
from rosemary.accounts.tokens import identify_viewer
from rosemary.core.connections import open_autocommit_connection
from rosemary.core.errors import ApiError, RateLimitedError
from rosemary.core.events import LiveEvent, build_memorial_topic, build_user_topic
from rosemary.core.rate_limits import RateLimit, count_ip_request
from rosemary.memorials.access import Permission, require_permission
from rosemary.realtime.broker import EventBroker, Subscriber
from rosemary.realtime.protocol import (
    CloseCode,
    SubscriptionConfirmation,
    SubscriptionRequest,
    receive_request,
)

FIRST_MESSAGE_TIMEOUT_SECONDS = 30
# A request costs one check for its token and one for each memorial.
ACCESS_CHECKS_PER_IP = RateLimit("live_access_checks", 100_000, timedelta(minutes=10))


@dataclass
class LiveConnection:
    websocket: WebSocket
    broker: EventBroker
    subscriber: Subscriber
    token: str | None = field(default=None, repr=False)
    user_id: UUID | None = None
    memorial_ids: set[UUID] = field(default_factory=set)

    async def serve_client(self) -> None:
        """Handle requests and events, one at a time, until an exception ends the connection."""
        await self.replace_subscription(await self.receive_first_request())
        request_task = self.start_receiving()
        try:
            while True:
                await self.subscriber.notification.wait()
                await self.send_pending_events()
                if request_task.done():
                    await self.replace_subscription(request_task.result())
                    request_task = self.start_receiving()
        finally:
            request_task.cancel()
            await asyncio.gather(request_task, return_exceptions=True)

    async def receive_first_request(self) -> SubscriptionRequest:
        try:
            async with asyncio.timeout(FIRST_MESSAGE_TIMEOUT_SECONDS):
                return await receive_request(self.websocket)
        except TimeoutError as error:
            raise WebSocketException(
                CloseCode.INVALID_MESSAGE, f"No message within {FIRST_MESSAGE_TIMEOUT_SECONDS} s."
            ) from error

    def start_receiving(self) -> asyncio.Task[SubscriptionRequest]:
        request_task = asyncio.create_task(receive_request(self.websocket))
        request_task.add_done_callback(lambda _task: self.subscriber.notification.set())
        return request_task

    async def count_request(self, request: SubscriptionRequest) -> None:
        weight = 1 + len(request.memorial_ids)
        try:
            await count_ip_request(
                self.broker.context, ACCESS_CHECKS_PER_IP, self.websocket, weight
            )
        except RateLimitedError as error:
            raise WebSocketException(CloseCode.RATE_LIMITED, str(error)) from error

    async def replace_subscription(self, request: SubscriptionRequest) -> None:
        await self.count_request(request)
        self.token = request.token
        async with self.open_authenticated_connection() as connection:
            # Subscribing before the check means that no later loss of access goes unnoticed.
            self.set_memorial_ids(set(request.memorial_ids))
            content_versions = await self.drop_refused_memorials(connection, self.memorial_ids)
        for memorial_id in set(request.memorial_ids) - self.memorial_ids:
            await self.send_event(LiveEvent(resource="refused", id=memorial_id))
        confirmation = SubscriptionConfirmation(content_versions=content_versions)
        await self.websocket.send_text(confirmation.model_dump_json())

    async def send_pending_events(self) -> None:
        """Send the pending events. One that finds the viewer without access is their last."""
        if self.subscriber.has_missed_events:
            raise WebSocketException(CloseCode.EVENTS_MISSED, "Reconnect and refetch.")
        events = [LiveEvent.model_validate_json(item) for item in self.subscriber.pop_messages()]
        if not events:
            return
        changed_ids = self.memorial_ids.intersection(event.id for event in events)
        async with self.open_authenticated_connection() as connection:
            await self.drop_refused_memorials(connection, changed_ids)
        for event in events:
            await self.send_event(event)

    async def send_event(self, event: LiveEvent) -> None:
        await self.websocket.send_text(event.model_dump_json(exclude_none=True))

    @asynccontextmanager
    async def open_authenticated_connection(self) -> AsyncIterator[AsyncConnection]:
        """Yield a database connection after setting `user_id` from `token`."""
        context = self.broker.context
        async with self.broker.access_check_semaphore:
            try:
                self.user_id = await identify_viewer(context, self.token)
            except UnauthenticatedError as error:
                raise WebSocketException(CloseCode.UNAUTHENTICATED, str(error)) from error
            async with open_autocommit_connection(context) as connection:
                yield connection

    async def drop_refused_memorials(
        self, connection: AsyncConnection, memorial_ids: set[UUID]
    ) -> dict[UUID, int]:
        """Unsubscribe from the refused `memorial_ids`, and return the others' content versions."""
        content_versions = {}
        for memorial_id in memorial_ids:
            with suppress(ApiError):
                access = await require_permission(
                    connection, memorial_id, self.user_id, Permission.VIEW
                )
                content_versions[memorial_id] = access.content_version
        refused_ids = memorial_ids.difference(content_versions)
        self.set_memorial_ids(self.memorial_ids - refused_ids)
        return content_versions

    def set_memorial_ids(self, memorial_ids: set[UUID]) -> None:
        self.memorial_ids = memorial_ids
        topics = {build_memorial_topic(memorial_id) for memorial_id in memorial_ids}
        if self.user_id is not None:
            topics.add(build_user_topic(self.user_id))
        self.broker.set_topics(self.subscriber, topics)
