from fastapi import APIRouter

from app.core.dependencies import RequestContext
from app.features.auth import service
from app.features.auth.dependencies import ClientAddress
from app.features.auth.schemas import Credentials, Registration, SessionToken

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/register", status_code=201)
def sign_up(context: RequestContext, registration: Registration, address: ClientAddress) -> SessionToken:
    user = service.register_user(context, registration, address)
    return SessionToken(token=service.issue_token(context, user))


@router.post("/login")
def sign_in(context: RequestContext, credentials: Credentials, address: ClientAddress) -> SessionToken:
    user = service.verify_credentials(context, credentials, address)
    return SessionToken(token=service.issue_token(context, user))
