"""A fake of the clearing service's Low Profile API (Cardcom v11), with a hosted page.

It follows the published field names and limits. It has not been compared with a live terminal.
"""

import argparse
import asyncio
import itertools
import os
from dataclasses import dataclass, field
from html import escape
from typing import Annotated, Any, Literal, Self
from uuid import UUID, uuid4

import httpx
import uvicorn
from fastapi import FastAPI, HTTPException, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import HTMLResponse, JSONResponse, RedirectResponse
from pydantic import BaseModel, ConfigDict, Field, model_validator
from pydantic.alias_generators import to_pascal

from dev.backend.environment import load_development_settings

NOT_COMPLETED_CODE = 5119
DECLINED_CODE = 33
# The real service includes such fields in results and webhooks. They must never be stored.
CARD_FIELDS = {
    "Last4CardDigitsString": "4580-last-digits",
    "CardOwnerName": "Sample Cardholder",
    "CardMonth": 12,
    "CardYear": 2031,
    "Token": "sample-card-token",
}

CallbackUrl = Annotated[str, Field(max_length=500, pattern="^https?://")]
Action = Literal["pay", "decline", "cancel"]


class Message(BaseModel):
    model_config = ConfigDict(alias_generator=to_pascal)


class Credentials(Message):
    terminal_number: int = Field(strict=True)
    api_name: str


class Product(Message):
    description: str = Field(min_length=1, max_length=250)
    unit_cost: float


class Document(Message):
    document_type_to_create: Literal["DonationReceipt"]
    name: str = Field(min_length=1, max_length=50)
    tax_id: str = Field(pattern=r"^\d{9}$")
    email: str = Field(max_length=50, pattern="^[^;]+@[^;]+$")
    is_send_by_email: bool
    products: list[Product] = Field(min_length=1)


class CreateRequest(Credentials):
    operation: Literal["ChargeOnly"]
    iso_coin_id: int = Field(alias="ISOCoinId")
    language: str
    amount: float = Field(gt=0)
    return_value: str = Field(max_length=250)
    success_redirect_url: CallbackUrl
    failed_redirect_url: CallbackUrl
    cancel_redirect_url: CallbackUrl
    web_hook_url: CallbackUrl
    document: Document

    @model_validator(mode="after")
    def check_document_total(self) -> Self:
        if sum(product.unit_cost for product in self.document.products) != self.amount:
            raise ValueError("the sum of Document.Products must equal Amount")
        return self


class ResultRequest(Credentials):
    low_profile_id: UUID


@dataclass
class PaymentPage:
    id: UUID
    request: CreateRequest
    transaction_id: int
    response_code: int = NOT_COMPLETED_CODE


@dataclass
class ClearingState:
    """The credentials, the pages, and the faults that a test can enable."""

    terminal_number: int
    api_name: str
    pages: dict[UUID, PaymentPage] = field(default_factory=dict)
    api_call_count: int = 0
    response_delay_seconds: float = 0
    is_webhook_enabled: bool = True
    is_receipt_failing: bool = False
    result_overrides: dict[str, Any] = field(default_factory=dict)
    transaction_overrides: dict[str, Any] = field(default_factory=dict)


class CredentialsError(Exception):
    pass


def build_result(state: ClearingState, page: PaymentPage) -> dict[str, Any]:
    result: dict[str, Any] = {
        "ResponseCode": page.response_code,
        "Description": "Fake result",
        "TerminalNumber": state.terminal_number,
        "LowProfileId": str(page.id),
        "ReturnValue": page.request.return_value,
        "Operation": page.request.operation,
        "TranzactionId": None,
        "TranzactionInfo": None,
        "DocumentInfo": None,
    }
    if page.response_code != NOT_COMPLETED_CODE:
        result["TranzactionId"] = page.transaction_id
        result["TranzactionInfo"] = {
            "ResponseCode": page.response_code,
            "Amount": page.request.amount,
            "CoinId": page.request.iso_coin_id,
            "IsRefund": False,
            "CardOwnerIdentityNumber": page.request.document.tax_id,
            **CARD_FIELDS,
            **state.transaction_overrides,
        }
    if page.response_code == 0:
        result["DocumentInfo"] = (
            {"ResponseCode": 1, "DocumentNumber": 0}
            if state.is_receipt_failing
            else {"ResponseCode": 0, "DocumentNumber": page.transaction_id % 100_000}
        )
    return result | state.result_overrides


def render_page(page: PaymentPage) -> str:
    buttons = "".join(
        f'<button formaction="/pay/{page.id}/{action}">{label}</button>'
        for action, label in [("pay", "תשלום"), ("decline", "סירוב"), ("cancel", "ביטול")]
    )
    return f"""<!doctype html>
<html lang="he" dir="rtl">
<meta charset="utf-8"><meta name="viewport" content="width=device-width">
<title>סליקה מדומה</title>
<style>
  body {{ font: 18px sans-serif; max-width: 360px; margin: 48px auto; padding: 0 16px; }}
  button {{ display: block; width: 100%; margin: 12px 0; padding: 14px; font: inherit; }}
</style>
<h1>סליקה מדומה</h1>
<p>דף לפיתוח בלבד. שום כרטיס אינו מחויב.</p>
<p>{escape(page.request.document.name)} · <b>{page.request.amount:,.0f} ₪</b></p>
<form method="post">{buttons}</form>
</html>"""


async def send_webhook(state: ClearingState, page: PaymentPage) -> None:
    try:
        async with httpx.AsyncClient(trust_env=False) as client:
            await client.post(page.request.web_hook_url, json=build_result(state, page))
    except httpx.HTTPError as error:
        print(f"Webhook for page {page.id} failed: {error!r}")


def create_app(state: ClearingState) -> FastAPI:
    app = FastAPI(openapi_url=None)
    # A random first value keeps transaction ids distinct across restarts.
    transaction_ids = itertools.count(uuid4().int % 10**9)

    async def accept_api_call(credentials: Credentials) -> None:
        state.api_call_count += 1
        await asyncio.sleep(state.response_delay_seconds)
        expected_credentials = (state.terminal_number, state.api_name)
        if (credentials.terminal_number, credentials.api_name) != expected_credentials:
            raise CredentialsError

    def get_page(page_id: UUID) -> PaymentPage:
        if page_id not in state.pages:
            raise HTTPException(404, f"Unknown page {page_id}")
        return state.pages[page_id]

    @app.exception_handler(CredentialsError)
    async def reject_credentials(_request: Request, _error: CredentialsError) -> JSONResponse:
        return JSONResponse({"ResponseCode": 603, "Description": "Wrong credentials"}, 401)

    @app.exception_handler(RequestValidationError)
    async def reject_request(_request: Request, error: RequestValidationError) -> JSONResponse:
        # Repeats the input, as a provider might, so tests detect a logged Description.
        return JSONResponse({"ResponseCode": 5096, "Description": str(error.errors())}, 400)

    @app.get("/")
    async def get_summary() -> dict[str, int]:
        return {"page_count": len(state.pages)}

    @app.post("/api/v11/LowProfile/Create")
    async def create_page(body: CreateRequest, request: Request) -> dict[str, Any]:
        await accept_api_call(body)
        page = PaymentPage(uuid4(), body, next(transaction_ids))
        state.pages[page.id] = page
        return {
            "ResponseCode": 0,
            "Description": "OK",
            "LowProfileId": str(page.id),
            "Url": str(request.url_for("show_page", page_id=page.id)),
        }

    @app.post("/api/v11/LowProfile/GetLpResult")
    async def get_result(body: ResultRequest) -> JSONResponse:
        await accept_api_call(body)
        if body.low_profile_id not in state.pages:
            return JSONResponse({"ResponseCode": 5100, "Description": "Unknown page"}, 400)
        return JSONResponse(build_result(state, state.pages[body.low_profile_id]))

    @app.get("/pay/{page_id}")
    async def show_page(page_id: UUID) -> HTMLResponse:
        return HTMLResponse(render_page(get_page(page_id)))

    @app.post("/pay/{page_id}/{action}")
    async def submit_page(page_id: UUID, action: Action) -> RedirectResponse:
        page = get_page(page_id)
        if action == "cancel":
            return RedirectResponse(page.request.cancel_redirect_url, 303)
        if page.response_code != 0:
            page.response_code = 0 if action == "pay" else DECLINED_CODE
            if state.is_webhook_enabled:
                await send_webhook(state, page)
        if page.response_code == 0:
            return RedirectResponse(page.request.success_redirect_url, 303)
        return RedirectResponse(page.request.failed_redirect_url, 303)

    return app


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, required=True)
    port = parser.parse_args().port
    load_development_settings()
    state = ClearingState(
        int(os.environ["CLEARING_TERMINAL_NUMBER"]), os.environ["CLEARING_API_NAME"]
    )
    uvicorn.run(create_app(state), host="127.0.0.1", port=port, log_level="warning")


if __name__ == "__main__":
    main()
