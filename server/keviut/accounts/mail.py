"""The e-mail that carries a sign-in code."""

from datetime import UTC, datetime
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import format_datetime, formataddr, make_msgid

import aiosmtplib
import structlog
from jinja2 import Environment, PackageLoader, select_autoescape

from keviut.errors import ApiError
from keviut.settings import get_settings

SENDER_NAME = "קביעות"
# The code is not in the subject, which mail servers log.
SUBJECT = "קוד הכניסה לקביעות"
SMTP_TIMEOUT_SECONDS = 10

logger = structlog.get_logger()
templates = Environment(loader=PackageLoader("keviut.accounts"), autoescape=select_autoescape())


def create_code_message(email: str, code: str, lifetime_minutes: int) -> EmailMessage:
    sender = get_settings().smtp_sender
    values = {"code": code, "lifetime_minutes": lifetime_minutes}
    message = EmailMessage(policy=SMTP.clone(cte_type="7bit"))
    message["From"] = formataddr((SENDER_NAME, sender))
    message["To"] = email
    message["Subject"] = SUBJECT
    message["Date"] = format_datetime(datetime.now(UTC))
    message["Message-ID"] = make_msgid(domain=sender.rpartition("@")[2])
    message.set_content(templates.get_template("sign_in_code.txt").render(values))
    html = templates.get_template("sign_in_code.html").render(values)
    message.add_alternative(html, subtype="html")
    return message


async def send_code_message(email: str, code: str, lifetime_minutes: int) -> None:
    settings = get_settings()
    try:
        await aiosmtplib.send(
            create_code_message(email, code, lifetime_minutes),
            recipients=[email],
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    except (aiosmtplib.SMTPException, OSError) as error:
        # The error's text is omitted, because an SMTP reply can quote the address.
        logger.error("smtp_failed", error=type(error).__name__, code=getattr(error, "code", None))
        raise ApiError(503, "mail_unavailable", "The SMTP server did not accept the mail") from None
