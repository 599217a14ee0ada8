from functools import partial

from fastapi import APIRouter, Depends, Response

from keviut.accounts import codes, service, sessions
from keviut.accounts.dependencies import CurrentAccount
from keviut.accounts.schemas import CodeRequest, CodeVerification, SessionToken
from keviut.database import DatabaseSession, call_after_commit
from keviut.errors import ApiError
from keviut.live.events import Event, publish_event
from keviut.rate_limits import ClientAddress


async def forbid_caching(response: Response) -> None:
    """Keep tokens out of HTTP caches, such as the one that iOS writes to disk."""
    response.headers["Cache-Control"] = "no-store"


router = APIRouter(tags=["accounts"], dependencies=[Depends(forbid_caching)])


@router.post("/auth/code", status_code=204)
async def request_code(body: CodeRequest, client_address: ClientAddress) -> None:
    """E-mail a sign-in code. The response is the same whether or not an account exists."""
    await codes.send_code(body.email, client_address)


@router.post("/auth/verify")
async def verify_code(
    body: CodeVerification, client_address: ClientAddress, session: DatabaseSession
) -> SessionToken:
    """Exchange a code for a learner token. The first sign-in creates the account."""
    await codes.consume_code(body.email, body.code, client_address)
    account = await service.get_or_create_account(session, body.email)
    return await sessions.start_session(session, account)


@router.post("/auth/editor/verify")
async def verify_editor_code(
    body: CodeVerification, client_address: ClientAddress, session: DatabaseSession
) -> SessionToken:
    """Exchange an editor's code for a token that the /admin operations accept for 8 hours."""
    await codes.consume_code(body.email, body.code, client_address)
    account = await service.find_editor(session, body.email)
    if account is None:
        raise ApiError(403, "editor_required", "The address does not have the editor role")
    return await sessions.start_session(session, account, is_editor=True)


@router.post("/auth/renew")
async def renew_token(identity: CurrentAccount, session: DatabaseSession) -> SessionToken:
    return await sessions.renew_session(session, identity)


@router.post("/auth/sign-out", status_code=204)
async def sign_out(identity: CurrentAccount, session: DatabaseSession) -> None:
    """Revoke every token of this session. The account's other devices stay signed in."""
    await sessions.revoke_session(session, identity)


@router.delete("/account", status_code=204)
async def delete_account(identity: CurrentAccount, session: DatabaseSession) -> None:
    """Delete the account and its records. Its tokens then fail with `account_deleted`."""
    await service.remove_account(session, identity.user_key)
    event = Event(
        topic="progress", user_key=identity.user_key, origin_session_id=identity.session_id
    )
    call_after_commit(session, partial(publish_event, event))
