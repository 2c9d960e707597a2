from fastapi import APIRouter

from app.core.dependencies import RequestContext
from app.features.apple.schemas import AppleSignIn
from app.features.apple.service import authenticate_apple_user
from app.features.auth.dependencies import ClientAddress
from app.features.auth.schemas import SessionToken
from app.features.auth.service import issue_token

router = APIRouter(tags=["auth"])


@router.post("/auth/apple")
def sign_in_with_apple(context: RequestContext, sign_in: AppleSignIn, address: ClientAddress) -> SessionToken:
    return SessionToken(token=issue_token(context, authenticate_apple_user(context, sign_in, address)))
