"""Verification of store receipts."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from todoku.accounts.schemas import PlanId
from todoku.errors import ReceiptInvalidError


@dataclass(frozen=True)
class VerifiedPurchase:
    """A subscription as the store reports it now. `purchase_id` is the same across renewals."""

    purchase_id: str
    plan_id: PlanId
    expires_at: datetime
    will_renew: bool


class ReceiptVerifier(Protocol):
    def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        """Raise `ReceiptInvalidError` unless the store confirms `receipt`."""
        ...


class UnconnectedReceiptVerifier:
    """Refuses every receipt, because no store is connected that could confirm one."""

    def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        raise ReceiptInvalidError("receipt cannot be verified: store billing is not connected")
