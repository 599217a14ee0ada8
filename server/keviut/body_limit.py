"""The default request body limit. A route overrides it with FastAPI's `max_body_size`."""

from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from keviut.errors import ApiError

DEFAULT_MAX_BODY_BYTES = 1024 * 1024


class BodyLimitMiddleware:
    """Starlette's body limit, with its plain-text 413 replaced by the API's error shape."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app
        self.limited_app = RequestBodyLimitMiddleware(app, DEFAULT_MAX_BODY_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        # No GET operation reads a body.
        if scope.get("method") == "GET":
            await self.app(scope, receive, send)
            return
        is_rejected = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_rejected
            if message["type"] == "http.response.start" and message["status"] == 413:
                is_rejected = True
                error = ApiError(413, "body_too_large", "The body exceeds this operation's limit")
                await error.create_response()(scope, receive, send)
            elif not is_rejected:
                await send(message)

        await self.limited_app(scope, receive, send_or_replace)
