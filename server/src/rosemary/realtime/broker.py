"""Distributes the events of one Redis subscription to the WebSockets of this process."""

import asyncio
import json
import logging
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from typing import Any

from redis.asyncio.client import PubSub
from redis.exceptions import RedisError
from redis.exceptions import TimeoutError as RedisTimeoutError

from rosemary.core.context import AppContext
from rosemary.core.events import build_channel_name

logger = logging.getLogger(__name__)

PING_INTERVAL_SECONDS = 15
RECONNECT_DELAY_SECONDS = 1
# An event with many viewers must leave most of the database pool to HTTP requests.
MAX_CONCURRENT_ACCESS_CHECKS = 2


@dataclass(eq=False)
class Subscriber:
    topics: set[str] = field(default_factory=set)
    # An ordered set of (topic, JSON message). Repeats merge, so a slow client builds no backlog.
    pending_events: dict[tuple[str, str], None] = field(default_factory=dict)
    has_missed_events: bool = False
    notification: asyncio.Event = field(default_factory=asyncio.Event)

    def pop_messages(self) -> list[str]:
        """Remove the pending events, and return the messages of those still subscribed to."""
        messages = [message for topic, message in self.pending_events if topic in self.topics]
        self.pending_events.clear()
        self.notification.clear()
        return list(dict.fromkeys(messages))


async def read_message(pubsub: PubSub) -> dict[str, Any]:
    """Return the next message or pong. The ping detects a connection that was dropped silently."""
    message: dict[str, Any] | None = await pubsub.get_message(timeout=PING_INTERVAL_SECONDS)
    if message is None:
        await pubsub.ping()
        message = await pubsub.get_message(timeout=PING_INTERVAL_SECONDS)
    if message is None:
        raise RedisTimeoutError(f"No reply to PING within {PING_INTERVAL_SECONDS} s.")
    return message


class EventBroker:
    def __init__(self, context: AppContext) -> None:
        self.context = context
        self.access_check_semaphore = asyncio.Semaphore(MAX_CONCURRENT_ACCESS_CHECKS)
        self.subscribers: set[Subscriber] = set()
        self.subscribers_by_topic: defaultdict[str, set[Subscriber]] = defaultdict(set)

    @contextmanager
    def register_subscriber(self) -> Iterator[Subscriber]:
        subscriber = Subscriber()
        self.subscribers.add(subscriber)
        try:
            yield subscriber
        finally:
            self.set_topics(subscriber, set())
            self.subscribers.remove(subscriber)

    def set_topics(self, subscriber: Subscriber, topics: set[str]) -> None:
        for topic in subscriber.topics - topics:
            self.subscribers_by_topic[topic].remove(subscriber)
            if not self.subscribers_by_topic[topic]:
                del self.subscribers_by_topic[topic]
        for topic in topics:
            self.subscribers_by_topic[topic].add(subscriber)
        subscriber.topics = topics

    async def maintain_subscription(self) -> None:
        """Dispatch events until cancelled, reconnecting whenever Redis fails."""
        while True:
            try:
                await self.dispatch_events()
            except RedisError as error:
                logger.warning("Live events are interrupted: %s", type(error).__name__)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def dispatch_events(self) -> None:
        async with self.context.redis.pubsub() as pubsub:
            await pubsub.subscribe(build_channel_name(self.context.settings))
            while True:
                message = await read_message(pubsub)
                if message["type"] == "message":
                    for topic, event in json.loads(message["data"]):
                        self.deliver_event(topic, event)
                # Redis also confirms the subscription after the client reconnects by itself.
                elif message["type"] == "subscribe":
                    self.report_missed_events()

    def deliver_event(self, topic: str, message: str) -> None:
        for subscriber in self.subscribers_by_topic.get(topic, ()):
            subscriber.pending_events[topic, message] = None
            subscriber.notification.set()

    def report_missed_events(self) -> None:
        for subscriber in self.subscribers:
            subscriber.has_missed_events = True
            subscriber.notification.set()
