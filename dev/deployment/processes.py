"""Server processes on loopback that a benchmark or a fault test starts and kills."""

import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass, field
from pathlib import Path
from typing import Self

import psutil

from dev.backend.environment import REPOSITORY_ROOT

HOST = "127.0.0.1"
START_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex((HOST, port)) == 0


@dataclass
class ServerProcess:
    """A context manager. In its block, the process can be killed and started again."""

    url: str
    command: Sequence[object]
    is_ready: Callable[[], bool]
    log_path: Path
    environment: Mapping[str, str] = field(default_factory=dict)
    user: str | None = None
    process: psutil.Popen = field(init=False)

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *_exception: object) -> None:
        self.kill()

    def start(self) -> None:
        with self.log_path.open("a") as log:
            self.process = psutil.Popen(
                [str(argument) for argument in self.command],
                # Another user may be unable to enter the repository.
                cwd=self.log_path.parent if self.user else REPOSITORY_ROOT,
                env={**os.environ, **self.environment},
                user=self.user,
                stdin=subprocess.DEVNULL,
                stdout=log,
                stderr=log,
            )
        deadline = time.monotonic() + START_TIMEOUT_SECONDS
        while not self.is_ready():
            if self.process.poll() is not None or time.monotonic() > deadline:
                self.kill()
                raise RuntimeError(f"{self.command} did not start:\n{self.log_path.read_text()}")
            time.sleep(POLL_INTERVAL_SECONDS)

    def is_running(self) -> bool:
        return self.process.poll() is None and self.process.status() != psutil.STATUS_STOPPED

    def suspend(self) -> None:
        """Leave the main process's connections open and unanswered."""
        self.process.send_signal(signal.SIGSTOP)

    def kill(self) -> None:
        """Send SIGKILL to the process and its descendants, so that none shuts down cleanly."""
        if self.process.poll() is not None:
            return
        self.suspend()  # Otherwise it would replace its children as they die.
        members = [self.process, *self.process.children(recursive=True)]
        for member in members:
            with suppress(psutil.NoSuchProcess):
                member.kill()
        psutil.wait_procs(members, timeout=START_TIMEOUT_SECONDS)

    def restart(self) -> None:
        self.kill()
        self.start()
