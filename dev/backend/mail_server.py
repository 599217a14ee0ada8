"""An SMTP server that prints each sign-in code instead of delivering it.

`GET /codes/<address>` on the HTTP port returns the address's latest code.
"""

import argparse
import re
from email import message_from_bytes, policy
from email.message import EmailMessage

import uvicorn
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from fastapi import FastAPI, HTTPException

HOST = "127.0.0.1"
CODE_PATTERN = re.compile(r"\b\d{6}\b")


class Mailbox:
    """An aiosmtpd handler that keeps the latest message of each recipient."""

    def __init__(self) -> None:
        self.messages: dict[str, EmailMessage] = {}

    def get_code(self, address: str) -> str | None:
        message = self.messages.get(address)
        body = message.get_body(("plain",)) if message else None
        match = CODE_PATTERN.search(body.get_content()) if body else None
        return match.group() if match else None

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        for address in envelope.rcpt_tos:
            self.messages[address] = message
            print(f"Sign-in code for {address}: {self.get_code(address)}", flush=True)
        return "250 OK"


def create_app(mailbox: Mailbox) -> FastAPI:
    app = FastAPI()

    @app.get("/")
    async def get_status() -> dict[str, str]:
        return {"status": "ok"}

    @app.get("/codes/{address}")
    async def get_code(address: str) -> dict[str, str]:
        code = mailbox.get_code(address.lower())
        if code is None:
            raise HTTPException(404, f"No code was sent to {address}")
        return {"code": code}

    return app


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, default=8025, help="SMTP port")
    parser.add_argument("--http-port", type=int, default=8026)
    arguments = parser.parse_args()

    mailbox = Mailbox()
    controller = Controller(mailbox, hostname=HOST, port=arguments.port)
    controller.start()
    try:
        uvicorn.run(create_app(mailbox), host=HOST, port=arguments.http_port, log_level="warning")
    finally:
        controller.stop()


if __name__ == "__main__":
    main()
