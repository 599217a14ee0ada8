"""Route dependencies that identify the caller. They hold no database connection afterwards."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from keviut.accounts.sessions import Identity, authenticate_token, create_token_error
from keviut.errors import ApiError

bearer_scheme = HTTPBearer(auto_error=False, bearerFormat="JWT")


async def require_account(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> Identity:
    if credentials is None:
        raise create_token_error("token_missing", "A bearer token is required")
    return await authenticate_token(credentials.credentials)


CurrentAccount = Annotated[Identity, Depends(require_account)]


async def require_editor(identity: CurrentAccount) -> Identity:
    if not identity.is_editor:
        raise ApiError(403, "editor_required", "An editor token is required")
    return identity


CurrentEditor = Annotated[Identity, Depends(require_editor)]
