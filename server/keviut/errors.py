"""The API's single error shape and the handlers that produce it."""

from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import BaseModel
from pydantic_core import ErrorDetails
from redis import RedisError
from sqlalchemy import exc as sqlalchemy_errors
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

MAX_REPORTED_PROBLEM_COUNT = 100
MAX_REPORTED_VALUE_LENGTH = 100
CODES_BY_STATUS = {
    400: "invalid_request",
    401: "unauthorized",
    403: "forbidden",
    404: "not_found",
    405: "method_not_allowed",
    413: "body_too_large",
}

logger = structlog.get_logger()


class ErrorBody(BaseModel):
    """`code` is stable, and clients map it to text. `message` is for developers."""

    code: str
    message: str
    details: dict[str, Any] | None


ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorBody, "description": "The request was rejected"},
    "5XX": {"model": ErrorBody, "description": "The server or a service that it uses failed"},
}


class ApiError(Exception):
    def __init__(
        self,
        status_code: int,
        code: str,
        message: str,
        details: dict[str, Any] | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.code = code
        self.message = message
        self.details = details
        self.headers = headers

    def create_response(self) -> JSONResponse:
        body = ErrorBody(code=self.code, message=self.message, details=self.details)
        return JSONResponse(body.model_dump(mode="json"), self.status_code, self.headers)


class NotFoundError(ApiError):
    def __init__(self, resource_name: str, identifier: object) -> None:
        super().__init__(404, "not_found", f"{resource_name} {identifier} does not exist")


def describe_problem(problem: ErrorDetails) -> dict[str, Any]:
    """The rejected value is omitted: it can hold an ID number or a sign-in code."""
    # A location can end with a key that the caller chose.
    location = [
        part[:MAX_REPORTED_VALUE_LENGTH] if isinstance(part, str) else part
        for part in problem["loc"]
    ]
    return {"location": location, "type": problem["type"], "message": problem["msg"]}


def convert_exception(error: Exception) -> ApiError:
    match error:
        case ApiError():
            return error
        case HTTPException():
            code = CODES_BY_STATUS.get(error.status_code, HTTPStatus(error.status_code).name)
            return ApiError(error.status_code, code.lower(), error.detail, headers=error.headers)
        case RequestValidationError():
            problems = list(map(describe_problem, error.errors()[:MAX_REPORTED_PROBLEM_COUNT]))
            return ApiError(422, "invalid_request", "Validation failed", {"problems": problems})
        case ClientDisconnect():
            return ApiError(400, "invalid_request", "The client disconnected before the body ended")
        case sqlalchemy_errors.DataError():
            return ApiError(422, "invalid_request", "A value is out of range or contains NUL")
        case sqlalchemy_errors.OperationalError() | sqlalchemy_errors.TimeoutError() | RedisError():
            logger.error("service_unavailable", reason=str(error).partition("\n")[0])
            return ApiError(503, "service_unavailable", "A backing service is unavailable")
        case _:
            return ApiError(500, "internal_error", "Unexpected server error")


async def handle_exception(_request: Request, error: Exception) -> JSONResponse:
    return convert_exception(error).create_response()


def register_error_handlers(app: FastAPI) -> None:
    for exception_class in (
        ApiError,
        HTTPException,
        RequestValidationError,
        ClientDisconnect,
        sqlalchemy_errors.DataError,
        sqlalchemy_errors.OperationalError,
        sqlalchemy_errors.TimeoutError,
        RedisError,
        Exception,
    ):
        app.add_exception_handler(exception_class, handle_exception)
