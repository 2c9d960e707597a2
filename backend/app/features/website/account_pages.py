from typing import Annotated

from fastapi import APIRouter, Form, Response

from app.core.dependencies import RequestContext
from app.features.accounts.export import export_account
from app.features.accounts.service import delete_account, describe_account
from app.features.auth import recovery
from app.features.auth.dependencies import ClientAddress
from app.features.auth.errors import InvalidCodeError
from app.features.auth.schemas import EmailVerification
from app.features.referrals.service import summarize_referrals
from app.features.website.pages import PAGE_HEADERS, end_session, redirect_to, render_page
from app.features.website.routes import PageRoute, PageUser

router = APIRouter(prefix="/web", route_class=PageRoute)


@router.get("/account")
def show_account(context: RequestContext, user: PageUser) -> Response:
    return render_page(
        "account", account=describe_account(context, user), referrals=summarize_referrals(context, user)
    )


@router.get("/export")
def download_export(context: RequestContext, user: PageUser) -> Response:
    headers = PAGE_HEADERS | {"Content-Disposition": 'attachment; filename="evenkeel-export.json"'}
    return Response(export_account(context, user), headers=headers, media_type="application/json")


@router.get("/verify-email")
def show_verification(user: PageUser) -> Response:
    return render_page("verify_email", email=user.email)


@router.post("/verification-request")
def submit_verification_request(context: RequestContext, user: PageUser) -> Response:
    recovery.request_verification(context, user)
    return redirect_to("/web/verify-email")


@router.post("/verify-email")
def submit_verification(
    context: RequestContext,
    user: PageUser,
    form: Annotated[EmailVerification, Form()],
    address: ClientAddress,
) -> Response:
    try:
        recovery.verify_email(context, user, form.code, address)
    except InvalidCodeError as error:
        return render_page("verify_email", 422, error=error.code, email=user.email)
    return redirect_to("/web/account")


@router.get("/delete")
def show_deletion(user: PageUser) -> Response:
    return render_page("delete", email=user.email)


@router.post("/delete")
def submit_deletion(context: RequestContext, user: PageUser) -> Response:
    delete_account(context, user)
    return end_session(redirect_to("/web/deleted"))


@router.get("/deleted")
def show_deleted() -> Response:
    return render_page("deleted")
