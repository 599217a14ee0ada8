"""Servers are killed with SIGKILL while the apps sync."""

import psycopg
import pytest

from keviut.settings import get_settings


def assert_no_write_is_lost(devices):
    devices.wait_for_uploads()
    written_ids = devices.wait_for_convergence()
    with psycopg.connect(get_settings().database_url) as connection:
        stored_ids = {
            row[0] for row in connection.execute("SELECT record_id FROM progress_records")
        }

    assert devices.read_ids("acknowledged") == written_ids
    assert written_ids - stored_ids == set()


@pytest.mark.parametrize(
    "server_names",
    [["api"], ["postgresql"], ["nginx"], ["postgresql", "redis", "api"]],
    ids="+".join,
)
def test_sync_recovers_after_a_crash(deployment, devices, server_names):
    servers = [getattr(deployment, name) for name in server_names]

    for server in servers:
        server.kill()
    for server in reversed(servers):
        server.start()

    assert_no_write_is_lost(devices)
    assert devices.read_events("failed"), "Expected the crash to interrupt an upload"


def test_sync_recovers_after_api_workers_are_replaced(deployment, devices):
    for worker in deployment.api.process.children():
        worker.kill()

    assert_no_write_is_lost(devices)


@pytest.mark.parametrize("stop_method", ["kill", "suspend"])
def test_sync_continues_through_a_redis_outage(deployment, devices, stop_method):
    getattr(deployment.redis, stop_method)()
    devices.wait_for_uploads(upload_count=50)
    deployment.redis.restart()

    assert_no_write_is_lost(devices)
    assert devices.read_events("failed") == []
