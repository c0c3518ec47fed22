"""Delivery of push notifications."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID


@dataclass(frozen=True)
class PushNotification:
    """`id` is the collapse key: a phone shows a notification once, however often it arrives."""

    id: UUID
    push_token: str
    title: str
    body: str
    document_id: UUID


class PushSender(Protocol):
    def send_notifications(self, notifications: Sequence[PushNotification]) -> set[UUID]:
        """Return the IDs of the notifications that the push service accepted."""
        ...


class UnconnectedPushSender:
    """Reports every notification as unsent, because no push service is connected."""

    def send_notifications(self, notifications: Sequence[PushNotification]) -> set[UUID]:
        return set()
