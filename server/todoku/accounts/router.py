from fastapi import APIRouter, status

from todoku.accounts import service
from todoku.accounts.schemas import AccountEdit, AccountResponse
from todoku.auth.current_user import CurrentUser
from todoku.database import DatabaseSession
from todoku.storage.background import BackgroundDeleter

router = APIRouter(tags=["account"])


@router.get("/me")
def get_account(user: CurrentUser, session: DatabaseSession) -> AccountResponse:
    return service.load_account(session, user)


@router.patch("/me")
def edit_account(edit: AccountEdit, user: CurrentUser, session: DatabaseSession) -> AccountResponse:
    return service.load_account(session, service.edit_account(session, user.id, edit))


@router.delete("/account", status_code=status.HTTP_204_NO_CONTENT)
def delete_account(user: CurrentUser, session: DatabaseSession, deleter: BackgroundDeleter) -> None:
    """Deletes every row and stored page of the account, and ends all of its sessions."""
    deleter.delete_after_response(service.delete_account(session, user.id))
