from datetime import UTC, datetime, timedelta

from todoku.accounts.schemas import PlanId
from todoku.errors import ReceiptInvalidError
from todoku.integrations.receipts import VerifiedPurchase

PLAN_DURATIONS: dict[PlanId, timedelta] = {
    "monthly": timedelta(days=30),
    "yearly": timedelta(days=365),
}


class FakeReceiptVerifier:
    """Accepts `dev-receipt:<plan>:<purchase ID>` as a subscription that has just renewed."""

    def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        prefix, _, purchase_id = receipt.rpartition(":")
        for plan_id, duration in PLAN_DURATIONS.items():
            if prefix == f"dev-receipt:{plan_id}":
                expires_at = datetime.now(UTC) + duration
                return VerifiedPurchase(purchase_id, plan_id, expires_at, will_renew=True)
        raise ReceiptInvalidError("receipt is not dev-receipt:<plan>:<purchase ID>")
