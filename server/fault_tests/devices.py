"""Controls test/faults/runDevices.js, in which signed-in apps write and sync continuously."""

import json
import os
import subprocess
import time
from collections import Counter
from contextlib import contextmanager

from dev.backend.environment import REPOSITORY_ROOT

SCRIPT_PATH = REPOSITORY_ROOT / "test" / "faults" / "runDevices.js"
ACCOUNT_COUNT = 8
DEVICE_COUNT = 2 * ACCOUNT_COUNT
TIMEOUT_SECONDS = 120


def wait_until(is_satisfied):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not is_satisfied():
        assert time.monotonic() < deadline, f"Condition not met within {TIMEOUT_SECONDS} s"
        time.sleep(0.1)


class Devices:
    def __init__(self, process, events_path):
        self.process = process
        self.events_path = events_path

    def read_events(self, event_type):
        assert not self.process.poll(), f"{SCRIPT_PATH.name} failed"
        *complete_lines, _ = self.events_path.read_text().split("\n")
        return [event for event in map(json.loads, complete_lines) if event["type"] == event_type]

    def read_ids(self, event_type):
        return {record_id for event in self.read_events(event_type) for record_id in event["ids"]}

    def wait_for_uploads(self, upload_count=15):
        """Wait until the server has acknowledged `upload_count` more uploads of every device."""
        start_index = len(self.read_events("acknowledged"))

        def has_every_device_uploaded():
            events = self.read_events("acknowledged")[start_index:]
            counts = Counter(event["device_id"] for event in events)
            return len(counts) == DEVICE_COUNT and min(counts.values()) >= upload_count

        wait_until(has_every_device_uploaded)

    def wait_for_convergence(self):
        """Stop the writes. Return their ids once each device has all of its account's records."""
        self.process.stdin.close()
        wait_until(lambda: self.read_events("converged"))
        return self.read_ids("converged")


@contextmanager
def start_devices(deployment, events_path):
    arguments = [deployment.nginx.url, deployment.mail_server.url, str(ACCOUNT_COUNT)]
    with (
        events_path.open("w") as events_file,
        subprocess.Popen(
            ["node", SCRIPT_PATH, *arguments],
            cwd=REPOSITORY_ROOT,
            env={**os.environ, "NODE_EXTRA_CA_CERTS": str(deployment.directory / "ca.pem")},
            stdin=subprocess.PIPE,
            stdout=events_file,
        ) as process,
    ):
        try:
            devices = Devices(process, events_path)
            devices.wait_for_uploads()
            yield devices
        finally:
            process.kill()
