from fastapi import APIRouter

from todoku.accounts.schemas import AccountResponse
from todoku.accounts.service import load_account
from todoku.auth.current_user import CurrentUser
from todoku.billing.schemas import ReceiptRequest
from todoku.billing.service import record_purchase
from todoku.database import DatabaseSession
from todoku.dependencies import Dependencies

router = APIRouter(prefix="/billing", tags=["billing"])


@router.post("/receipts")
def submit_receipt(
    request: ReceiptRequest, user: CurrentUser, session: DatabaseSession, dependencies: Dependencies
) -> AccountResponse:
    """Verifies a new, renewed or restored purchase, and sets `premiumUntil` from it."""
    purchase = dependencies.receipt_verifier.verify_receipt(request.receipt)
    return load_account(session, record_purchase(session, user.id, purchase))
