"""A private deployment: PostgreSQL, Redis and two API processes behind nginx."""

import ssl
from contextlib import ExitStack
from dataclasses import dataclass
from pathlib import Path

import httpx
import pytest

from dev.backend.database import create_database
from dev.deployment import servers
from dev.deployment.environment import apply_environment, create_environment
from dev.deployment.processes import ServerProcess, find_free_port
from fault_tests.devices import start_devices, wait_until
from keviut.catalog.loader import load_catalog
from keviut.connections import run_in_transaction


@dataclass
class Deployment:
    directory: Path
    postgresql: ServerProcess
    redis: ServerProcess
    mail_server: ServerProcess
    api: ServerProcess
    nginx: ServerProcess


@pytest.fixture(scope="session")
def deployment():
    with ExitStack() as stack:
        enter = stack.enter_context
        directory = enter(servers.create_state_directory())
        (directory / "media").mkdir()
        postgresql = enter(servers.create_postgresql(directory))
        redis = enter(servers.create_redis(directory))
        smtp_port = find_free_port()
        mail_server = enter(servers.create_mail_server(directory, smtp_port))

        environment = create_environment(directory, postgresql, redis, "faults")
        environment.update(SMTP_PORT=str(smtp_port), WEB_CONCURRENCY="2")
        apply_environment(environment)
        create_database()
        run_in_transaction(load_catalog)

        api = enter(servers.create_api(directory, environment))
        nginx = enter(servers.create_nginx(directory, api))
        yield Deployment(directory, postgresql, redis, mail_server, api, nginx)


@pytest.fixture(scope="session")
def ssl_context(deployment):
    return ssl.create_default_context(cafile=deployment.directory / "ca.pem")


@pytest.fixture
def client(deployment, ssl_context):
    """Sends requests through nginx. Afterwards, restarts the servers that the test stopped."""
    with httpx.Client(base_url=deployment.nginx.url, verify=ssl_context, timeout=30) as client:
        yield client
        for server in (deployment.postgresql, deployment.redis, deployment.api, deployment.nginx):
            if not server.is_running():
                server.restart()
        wait_until(lambda: client.get("/health/ready").json() == {"status": "ok"})


@pytest.fixture
def devices(deployment, client, tmp_path):
    with start_devices(deployment, tmp_path / "events.jsonl") as devices:
        yield devices


@pytest.fixture
def media_url(deployment):
    path = f"media/{'a' * 64}.m4a"
    (deployment.directory / path).write_bytes(b"0123456789")
    return f"/{path}"
