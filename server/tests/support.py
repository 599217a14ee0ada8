"""Helpers shared by the tests of several domains."""

import asyncio
import socket
import subprocess
import sys
from contextlib import asynccontextmanager
from pathlib import Path

import uvicorn

from keviut.app import create_api

OPENAPI_DOCUMENT = create_api().openapi()
OPERATIONS = {
    (method.upper(), path): operation
    for path, operations in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in operations.items()
}


def run_command(*arguments, environment=None):
    """Runs the `keviut` command in a subprocess."""
    executable = Path(sys.executable).with_name("keviut")
    return subprocess.run([executable, *arguments], env=environment, capture_output=True, text=True)


@asynccontextmanager
async def serve_over_http(application):
    """Serves `application` on a free loopback port, and yields its URL."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        config = uvicorn.Config(
            application, lifespan="off", log_config=None, timeout_graceful_shutdown=1
        )
        server = uvicorn.Server(config)
        task = asyncio.create_task(server.serve([listener]))
        try:
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task
