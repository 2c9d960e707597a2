from fastapi import APIRouter, Response

from app.core.dependencies import RequestContext
from app.features.accounts import service
from app.features.accounts.export import export_account
from app.features.accounts.schemas import Account, AccountUpdate, SettingOptions
from app.features.auth.dependencies import CurrentUser
from app.features.credits.schemas import SeenGrants
from app.features.credits.service import mark_grants_seen

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
def get_account(context: RequestContext, user: CurrentUser) -> Account:
    return service.describe_account(context, user)


@router.patch("", tags=["alerts", "performance", "plans", "trades"])
def update_account(context: RequestContext, user: CurrentUser, update: AccountUpdate) -> Account:
    service.update_settings(context, user, update)
    return service.describe_account(context, user)


@router.post("/disclaimer")
def accept_disclaimer(context: RequestContext, user: CurrentUser) -> Account:
    service.accept_disclaimer(context, user)
    return service.describe_account(context, user)


@router.post("/seen-grants", status_code=204)
def mark_credit_grants_seen(context: RequestContext, user: CurrentUser, seen: SeenGrants) -> None:
    mark_grants_seen(context, user.id, seen.ids)


@router.get("/options")
def get_setting_options(_user: CurrentUser) -> SettingOptions:
    return service.list_setting_options()


@router.get("/export")
def get_account_export(context: RequestContext, user: CurrentUser) -> Response:
    return Response(export_account(context, user), media_type="application/json")


@router.delete("", status_code=204)
def delete_account(context: RequestContext, user: CurrentUser) -> None:
    service.delete_account(context, user)
