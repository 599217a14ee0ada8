import pytest
from aiosmtpd.controller import Controller

from dev.backend.mail_server import HOST, Mailbox
from keviut.accounts.service import get_or_create_account, grant_editor_role
from keviut.accounts.sessions import start_session
from keviut.database import open_transaction


@pytest.fixture
def create_headers(database):
    """Returns a function that starts a session for `email` and returns its request headers."""

    async def create_session_headers(email, *, is_editor=False):
        async with open_transaction() as session:
            if is_editor:
                await grant_editor_role(session, email)
            account = await get_or_create_account(session, email)
            result = await start_session(session, account, is_editor=is_editor)
        return {"Authorization": f"Bearer {result.token}"}

    return create_session_headers


@pytest.fixture
async def learner_headers(create_headers):
    return await create_headers("learner@example.org")


@pytest.fixture
async def editor_headers(create_headers):
    return await create_headers("editor@example.org", is_editor=True)


@pytest.fixture
def start_mail_server(unused_port, override_settings):
    """Returns a function that starts an SMTP server with aiosmtpd options and returns its mail."""
    controllers = []

    def start_server(**options):
        mailbox = Mailbox()
        controllers.append(Controller(mailbox, hostname=HOST, port=unused_port, **options))
        controllers[-1].start()
        override_settings(smtp_host=HOST, smtp_port=unused_port)
        return mailbox

    yield start_server
    for controller in controllers:
        controller.stop()


@pytest.fixture
def mailbox(start_mail_server):
    return start_mail_server()


@pytest.fixture
def editor_client(client, editor_headers):
    client.headers.update(editor_headers)
    return client
