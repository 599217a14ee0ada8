import asyncio
import logging
import ssl
from datetime import UTC, datetime, timedelta

import pytest
import time_machine
import trustme
from httpx import ASGITransport, AsyncClient
from sqlalchemy import select

from keviut.accounts.models import SignInCode
from keviut.digests import compute_digest

EMAIL = "learner@example.org"


@pytest.fixture(autouse=True)
def _use_production_limits(override_settings):
    override_settings(hourly_codes_per_email=5, hourly_codes_per_client=60)


def request_code(client, email=EMAIL):
    return client.post("/auth/code", json={"email": email})


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def create_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


@pytest.fixture
async def code(client, mailbox):
    await request_code(client)
    return mailbox.get_code(EMAIL)


async def test_emailed_code_gives_a_working_token(client, code):
    token = (await verify_code(client, code)).json()["token"]

    response = await client.get("/progress", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 200


async def test_message_has_hebrew_headers(mailbox, code):
    message = mailbox.messages[EMAIL]

    assert message["Subject"] == "קוד הכניסה לקביעות"
    assert message["From"].addresses[0].display_name == "קביעות"


async def test_html_part_has_the_code(mailbox, code):
    assert code in mailbox.messages[EMAIL].get_body(("html",)).get_content()


@pytest.mark.parametrize(
    "email", ["Learner@Example.ORG", " learner@example.org\n", "\u202alearner@example.org\u200f"]
)
async def test_pasted_address_signs_in_to_the_same_account(client, mailbox, code, email):
    expected_key = (await verify_code(client, code)).json()["user_key"]

    await request_code(client, email)
    response = await verify_code(client, mailbox.get_code(EMAIL), email)

    assert response.json()["user_key"] == expected_key


@pytest.mark.parametrize("template", [" {} {} ", "\u200e{}{}\u200f", "{}-{}"])
async def test_pasted_code_is_accepted(client, code, template):
    response = await verify_code(client, template.format(code[:3], code[3:]))

    assert response.status_code == 200


@pytest.mark.parametrize(
    "email", ["", "learner", "a@example.org,b@example.org", "a@example.org\r\nBcc: b@example.org"]
)
async def test_invalid_address_gets_no_mail(client, mailbox, email):
    response = await request_code(client, email)

    assert (response.status_code, mailbox.messages) == (422, {})


async def test_wrong_code_is_rejected(client, code):
    response = await verify_code(client, create_wrong_code(code))

    assert (response.status_code, response.json()["code"]) == (401, "invalid_code")


async def test_code_of_another_address_is_rejected(client, code):
    assert (await verify_code(client, code, "other@example.org")).status_code == 401


async def test_code_works_once_under_concurrent_requests(client, code):
    responses = await asyncio.gather(*(verify_code(client, code) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


@pytest.mark.parametrize(("minute_count", "expected_status"), [(9, 200), (10, 401)])
async def test_code_is_valid_for_ten_minutes(client, code, minute_count, expected_status):
    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=minute_count)):
        assert (await verify_code(client, code)).status_code == expected_status


async def test_fifth_attempt_can_succeed(client, code):
    for _ in range(4):
        await verify_code(client, create_wrong_code(code))

    assert (await verify_code(client, code)).status_code == 200


async def test_correct_code_is_rejected_after_five_wrong_attempts(client, code):
    await asyncio.gather(*(verify_code(client, create_wrong_code(code)) for _ in range(5)))

    response = await verify_code(client, code)

    assert (response.status_code, response.json()["code"]) == (429, "too_many_attempts")


async def test_new_code_replaces_the_previous_one(client, mailbox, monkeypatch):
    monkeypatch.setattr("keviut.accounts.codes.generate_code", iter(["111111", "222222"]).__next__)
    await request_code(client)
    await request_code(client)

    assert (await verify_code(client, "111111")).status_code == 401
    assert (await verify_code(client, "222222")).status_code == 200


async def test_code_and_address_are_stored_as_keyed_digests(session, code):
    stored = (await session.scalars(select(SignInCode))).one()

    assert stored.email_digest == compute_digest(EMAIL)
    assert stored.code_digest == compute_digest(EMAIL, code)


async def test_sixth_code_in_an_hour_is_rate_limited(client, mailbox):
    responses = [await request_code(client) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]
    assert 0 < responses[-1].json()["details"]["retry_after_seconds"] <= 3601


async def test_resending_does_not_reset_the_attempt_limit(client, mailbox, code):
    for _ in range(25):
        await verify_code(client, create_wrong_code(code))
    await request_code(client)

    response = await verify_code(client, mailbox.get_code(EMAIL))

    assert response.json()["code"] == "rate_limited"


@pytest.mark.parametrize(
    ("second_address", "expected_status"), [("2001:db8::2", 429), ("2001:db8:0:1::1", 204)]
)
async def test_client_limit_covers_one_ipv6_network(
    app, database, mailbox, override_settings, second_address, expected_status
):
    override_settings(hourly_codes_per_client=1)
    for index, address in enumerate(["2001:db8::1", second_address]):
        transport = ASGITransport(app, client=(address, 1))
        async with AsyncClient(transport=transport, base_url="http://testserver") as client:
            response = await request_code(client, f"learner{index}@example.org")

    assert response.status_code == expected_status


async def test_responses_do_not_reveal_an_account(client, mailbox, learner_headers):
    async def get_responses(email):
        requested = await request_code(client, email)
        verified = await verify_code(client, create_wrong_code(mailbox.get_code(email)), email)
        return [(response.status_code, response.text) for response in (requested, verified)]

    assert await get_responses(EMAIL) == await get_responses("unknown@example.org")


async def test_smtp_failure_is_reported(client, override_settings, unused_port):
    override_settings(smtp_port=unused_port)

    response = await request_code(client)

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


@pytest.mark.parametrize(
    ("security", "context_option"), [("starttls", "tls_context"), ("tls", "ssl_context")]
)
@pytest.mark.parametrize(("is_trusted", "expected_status"), [(True, 204), (False, 503)])
async def test_mail_goes_only_to_a_trusted_tls_server(
    client,
    start_mail_server,
    override_settings,
    monkeypatch,
    tmp_path,
    security,
    context_option,
    is_trusted,
    expected_status,
):
    authority = trustme.CA()
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    mailbox = start_mail_server(**{context_option: context})
    (authority if is_trusted else trustme.CA()).cert_pem.write_to_path(tmp_path / "ca.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "ca.pem"))
    override_settings(smtp_security=security)

    response = await request_code(client)

    assert (response.status_code, EMAIL in mailbox.messages) == (expected_status, is_trusted)


async def test_starttls_is_not_downgraded_to_plain_text(client, mailbox, override_settings):
    override_settings(smtp_security="starttls")

    assert ((await request_code(client)).status_code, mailbox.messages) == (503, {})


async def test_logs_contain_no_address_code_or_token(
    client, mailbox, caplog, log_events, override_settings
):
    caplog.set_level(logging.DEBUG)
    await request_code(client)
    code = mailbox.get_code(EMAIL)
    token = (await verify_code(client, code)).json()["token"]
    await client.get("/progress", headers={"Authorization": f"Bearer {token}"})
    override_settings(smtp_security="starttls")
    await request_code(client)

    # "mail.log" belongs to the test's SMTP server.
    library_lines = [record.getMessage() for record in caplog.records if record.name != "mail.log"]
    text = "\n".join([*library_lines, *map(str, log_events)])
    assert "smtp_failed" in text
    assert [secret for secret in (EMAIL, f"'{code}'", token) if secret in text] == []


async def test_no_code_is_sent_without_rate_limits(client, redis_outage):
    response = await request_code(client)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
