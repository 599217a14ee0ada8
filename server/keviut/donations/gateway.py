"""The interface between donations and a clearing service."""

from dataclasses import dataclass, field
from typing import Literal, Protocol
from uuid import UUID

from keviut.errors import ApiError


class GatewayError(ApiError):
    """The provider was unreachable or rejected the call. `reason` never holds a response body."""

    def __init__(self, reason: str) -> None:
        super().__init__(503, "clearing_unavailable", f"The clearing service failed: {reason}")


@dataclass(frozen=True)
class PaymentRequest:
    donation_id: UUID
    amount_ils: int
    description: str
    receipt_name: str
    receipt_email: str
    id_number: str = field(repr=False)
    return_url: str
    webhook_url: str


@dataclass(frozen=True)
class PaymentPage:
    id: UUID
    url: str


@dataclass(frozen=True)
class PaymentResult:
    """`mismatched` is a successful transaction that is not the expected charge."""

    outcome: Literal["incomplete", "declined", "charged", "mismatched"]
    transaction_id: str | None = None
    receipt_number: str | None = None


class PaymentGateway(Protocol):
    async def create_payment_page(self, request: PaymentRequest) -> PaymentPage: ...

    async def get_payment_result(
        self, page_id: UUID, donation_id: UUID, amount_ils: int
    ) -> PaymentResult: ...
