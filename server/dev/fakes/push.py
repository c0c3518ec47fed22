from collections.abc import Sequence
from uuid import UUID

from todoku.integrations.push import PushNotification


class ConsolePushSender:
    def send_notifications(self, notifications: Sequence[PushNotification]) -> set[UUID]:
        for notification in notifications:
            print(f"Push: {notification.title}: {notification.body}", flush=True)
        return {notification.id for notification in notifications}
