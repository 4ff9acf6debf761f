"""Routes notifications to the sockets of this process that they concern."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID


class Subscription:
    """Holds only the latest state, so a slow client makes no queue grow."""

    def __init__(self) -> None:
        self.revision = 0
        # While set, the socket must read its access and the revision from the database.
        self.is_stale = True
        self.change_event = asyncio.Event()

    def advance_revision(self, revision: int) -> None:
        if revision > self.revision:
            self.revision = revision
            self.change_event.set()

    def invalidate(self) -> None:
        self.is_stale = True
        self.change_event.set()

    async def wait_for_change(self) -> None:
        await self.change_event.wait()
        self.change_event.clear()


class SubscriptionRegistry:
    """A topic is the id of a workspace or of a session token."""

    def __init__(self) -> None:
        self.subscriptions_by_topic: dict[UUID, set[Subscription]] = {}

    @contextmanager
    def open_subscription(self, topics: set[UUID]) -> Iterator[Subscription]:
        subscription = Subscription()
        for topic in topics:
            self.subscriptions_by_topic.setdefault(topic, set()).add(subscription)
        try:
            yield subscription
        finally:
            for topic in topics:
                self.subscriptions_by_topic[topic].remove(subscription)
                if not self.subscriptions_by_topic[topic]:
                    del self.subscriptions_by_topic[topic]

    def publish_revision(self, workspace_id: UUID, revision: int) -> None:
        for subscription in self.subscriptions_by_topic.get(workspace_id, ()):
            subscription.advance_revision(revision)

    def invalidate_topic(self, topic: UUID) -> None:
        for subscription in self.subscriptions_by_topic.get(topic, ()):
            subscription.invalidate()

    def invalidate_all_topics(self) -> None:
        for topic in self.subscriptions_by_topic:
            self.invalidate_topic(topic)
