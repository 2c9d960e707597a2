from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.core.dependencies import RequestContext
from app.core.errors import UnauthorizedError
from app.features.accounts.models import User
from app.features.auth.service import authenticate_token

BearerHeader = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def get_current_user(context: RequestContext, header: BearerHeader) -> User:
    if header is None:
        raise UnauthorizedError("the Authorization header has no bearer token")
    return authenticate_token(context, header.credentials)


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


CurrentUser = Annotated[User, Depends(get_current_user)]
ClientAddress = Annotated[str, Depends(get_client_address)]
