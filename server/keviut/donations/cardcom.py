"""The gateway for Cardcom's Low Profile API, version 11.

Responses can contain card data and the ID number. Only the fields declared here are parsed,
and neither a body nor its `Description` is logged or put in an exception.
"""

import asyncio
import ssl
from dataclasses import dataclass, field
from decimal import Decimal
from functools import cache
from typing import Any, TypeVar
from uuid import UUID

import httpx
from pydantic import BaseModel, ConfigDict, Field, ValidationError
from pydantic.alias_generators import to_pascal

from keviut.donations.gateway import GatewayError, PaymentPage, PaymentRequest, PaymentResult

SUCCESS_CODE = 0
NOT_COMPLETED_CODE = 5119
# An approved card check or hold, which transfers no money.
AUTHORIZATION_ONLY_CODES = (700, 701)
ILS_COIN_ID = 1
CHARGE_OPERATION = "ChargeOnly"


class CardcomMessage(BaseModel):
    model_config = ConfigDict(alias_generator=to_pascal, hide_input_in_errors=True)


class WebhookBody(CardcomMessage):
    """The webhook is unsigned, so only the page id is read from it."""

    low_profile_id: UUID


class CardcomResponse(CardcomMessage):
    response_code: int


class CreateResponse(CardcomResponse):
    low_profile_id: UUID | None = None
    url: str | None = Field(default=None, pattern="^https?://")


class TransactionInfo(CardcomResponse):
    amount: Decimal | None = None
    coin_id: int | None = None
    is_refund: bool | None = None


class DocumentInfo(CardcomResponse):
    document_number: int | None = None


class ResultResponse(CardcomResponse):
    terminal_number: int | None = None
    return_value: str | None = None
    operation: str | None = None
    transaction_id: int | None = Field(default=None, alias="TranzactionId")
    transaction: TransactionInfo | None = Field(default=None, alias="TranzactionInfo")
    document_info: DocumentInfo | None = None

    def get_receipt_number(self) -> str | None:
        document = self.document_info
        if document and document.response_code == SUCCESS_CODE and document.document_number:
            return str(document.document_number)
        return None


Response = TypeVar("Response", bound=CardcomResponse)


@cache
def get_ssl_context() -> ssl.SSLContext:
    # Loading the certificate store blocks the event loop, so it happens once.
    return httpx.create_ssl_context()


@dataclass(frozen=True)
class CardcomGateway:
    base_url: str
    terminal_number: int
    api_name: str = field(repr=False)
    timeout_seconds: float

    async def create_payment_page(self, request: PaymentRequest) -> PaymentPage:
        body = {
            "Operation": CHARGE_OPERATION,
            "ISOCoinId": ILS_COIN_ID,
            "Language": "he",
            "Amount": request.amount_ils,
            "ReturnValue": str(request.donation_id),
            "SuccessRedirectUrl": request.return_url,
            "FailedRedirectUrl": request.return_url,
            "CancelRedirectUrl": request.return_url,
            "WebHookUrl": request.webhook_url,
            "Document": {
                "DocumentTypeToCreate": "DonationReceipt",
                "Name": request.receipt_name,
                "TaxId": request.id_number,
                "Email": request.receipt_email,
                "IsSendByEmail": True,
                "Products": [{"Description": request.description, "UnitCost": request.amount_ils}],
            },
        }
        page = await self._call_operation("Create", body, CreateResponse)
        if page.response_code != SUCCESS_CODE or not page.low_profile_id or not page.url:
            raise GatewayError(f"Create returned no page, ResponseCode {page.response_code}")
        return PaymentPage(page.low_profile_id, page.url)

    async def get_payment_result(
        self, page_id: UUID, donation_id: UUID, amount_ils: int
    ) -> PaymentResult:
        body = {"LowProfileId": str(page_id)}
        result = await self._call_operation("GetLpResult", body, ResultResponse)
        transaction = result.transaction
        codes = {result.response_code} | ({transaction.response_code} if transaction else set())

        if codes & {NOT_COMPLETED_CODE, *AUTHORIZATION_ONLY_CODES}:
            return PaymentResult("incomplete")
        if codes != {SUCCESS_CODE}:
            # Without the donation id, the code describes the API call and not a payment.
            if result.return_value != str(donation_id):
                raise GatewayError(f"GetLpResult returned ResponseCode {result.response_code}")
            return PaymentResult("declined")
        if transaction is None:
            return PaymentResult("incomplete")

        is_expected_charge = (
            result.operation == CHARGE_OPERATION
            and result.terminal_number == self.terminal_number
            and result.return_value == str(donation_id)
            and transaction.amount == amount_ils
            and transaction.coin_id == ILS_COIN_ID
            and not transaction.is_refund
        )
        return PaymentResult(
            "charged" if is_expected_charge else "mismatched",
            transaction_id=str(result.transaction_id) if result.transaction_id else None,
            receipt_number=result.get_receipt_number(),
        )

    async def _call_operation(
        self, operation: str, body: dict[str, Any], response_type: type[Response]
    ) -> Response:
        url = f"{self.base_url}/api/v11/LowProfile/{operation}"
        credentials = {"TerminalNumber": self.terminal_number, "ApiName": self.api_name}
        try:
            async with (
                asyncio.timeout(self.timeout_seconds),
                httpx.AsyncClient(verify=get_ssl_context(), timeout=None) as client,
            ):
                response = await client.post(url, json=credentials | body)
        except (httpx.HTTPError, TimeoutError) as error:
            raise GatewayError(f"{operation} raised {type(error).__name__}") from None
        # HTTP 400 carries a ResponseCode, which can be a decline.
        if response.status_code not in (200, 400):
            raise GatewayError(f"{operation} returned HTTP {response.status_code}")
        try:
            return response_type.model_validate_json(response.content)
        except ValidationError:
            raise GatewayError(f"{operation} returned a malformed body") from None
