from fastapi import APIRouter

from app.core.dependencies import RequestContext
from app.features.accounts import service
from app.features.accounts.schemas import Account, AccountUpdate
from app.features.auth.dependencies import CurrentUser

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
def get_account(context: RequestContext, user: CurrentUser) -> Account:
    return service.describe_account(context, user)


@router.patch("", tags=["performance", "plans", "trades"])
def update_account(context: RequestContext, user: CurrentUser, update: AccountUpdate) -> Account:
    service.update_settings(context, user, update)
    return service.describe_account(context, user)


@router.post("/disclaimer")
def accept_disclaimer(context: RequestContext, user: CurrentUser) -> Account:
    service.accept_disclaimer(context, user)
    return service.describe_account(context, user)
