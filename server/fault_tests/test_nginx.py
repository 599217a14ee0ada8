"""deploy/nginx.conf in front of the real API."""

from http.client import HTTPSConnection
from uuid import uuid4

import httpx
import pytest
from websockets.exceptions import ConnectionClosedError
from websockets.sync.client import connect

JOIN_REQUEST_LIMIT = 20


def send_join_requests(deployment, ssl_context, source_address, request_count):
    """Return the statuses of requests that each claim another address."""
    transport = httpx.HTTPTransport(verify=ssl_context, local_address=source_address)
    with httpx.Client(base_url=deployment.nginx.url, transport=transport) as client:
        return [
            client.post(
                f"/memberships/{uuid4()}/join-requests",
                json={"name": "לומד", "contact": "learner@example.org"},
                headers={"X-Forwarded-For": f"192.0.2.{number}"},
            ).status_code
            for number in range(request_count)
        ]


def test_rate_limit_uses_the_address_of_the_connection(deployment, ssl_context):
    statuses = send_join_requests(deployment, ssl_context, "127.0.0.2", JOIN_REQUEST_LIMIT + 1)

    assert statuses == [404] * JOIN_REQUEST_LIMIT + [429]
    assert send_join_requests(deployment, ssl_context, "127.0.0.3", 1) == [404]


@pytest.mark.parametrize("prefix", ["", "/api"])
class TestWithAndWithoutPrefix:
    def test_path_and_query_reach_the_api(self, client, prefix):
        response = client.get(f"{prefix}/lessons", params={"branch_key": "bavli/berakhot"})

        assert response.json()["branch_key"] == "bavli/berakhot"

    def test_media_range_is_immutable(self, client, media_url, prefix):
        response = client.get(prefix + media_url, headers={"Range": "bytes=2-4"})

        assert (response.status_code, response.content) == (206, b"234")
        assert response.headers["content-type"] == "audio/mp4"
        assert "immutable" in response.headers["cache-control"]

    def test_websocket_reaches_the_api(self, deployment, ssl_context, prefix):
        url = f"{deployment.nginx.url.replace('https', 'wss')}{prefix}/live"
        with connect(url, ssl=ssl_context) as websocket:
            websocket.send('{"token": "invalid"}')
            with pytest.raises(ConnectionClosedError, match="1008"):
                websocket.recv(timeout=30)

    @pytest.mark.parametrize(
        ("path", "expected_status"),
        [(f"/admin/units/{uuid4()}/files/audio", 401), ("/progress", 413)],
        ids=["upload", "other"],
    )
    def test_large_body_is_refused_before_it_ends(
        self, client, ssl_context, prefix, path, expected_status
    ):
        connection = HTTPSConnection(
            client.base_url.host, client.base_url.port, context=ssl_context, timeout=30
        )
        connection.request("PUT", prefix + path, b"start", {"Content-Length": "400000000"})

        with connection.getresponse() as response:
            assert response.status == expected_status
            assert response.headers["content-type"] == "application/json"


def test_missing_media_file_is_an_uncached_error(client):
    response = client.get(f"/media/{'b' * 64}.mp3")

    assert response.json()["code"] == "not_found"
    assert "cache-control" not in response.headers


def test_unfinished_upload_is_not_served(deployment, client):
    incoming_directory = deployment.directory / "media" / ".incoming"
    incoming_directory.mkdir()
    (incoming_directory / "upload").write_text("partial")

    assert client.get("/media/.incoming/upload").status_code == 404


def test_console_is_served(deployment, client):
    (deployment.directory / "console").mkdir()
    (deployment.directory / "console" / "index.html").write_text("console")

    response = client.get("/console", follow_redirects=True)

    assert (response.headers["content-type"], response.text) == ("text/html", "console")
