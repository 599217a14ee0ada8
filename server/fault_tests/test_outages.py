"""Responses while a server is down."""

import pytest

SIGN_IN_BODY = {"email": "learner@example.org"}


@pytest.fixture(params=["kill", "suspend"])
def redis_outage(request, deployment, client):
    getattr(deployment.redis, request.param)()


@pytest.mark.usefixtures("redis_outage")
class TestWithoutRedis:
    def test_catalog_is_served(self, client):
        paths = ["/catalog", "/schedules", "/books/bavli/units", "/lessons?branch_key=tanya"]

        assert [client.get(path).status_code for path in paths] == [200] * len(paths)

    def test_media_is_served_by_nginx_and_the_api(self, deployment, client, media_url):
        for url in (media_url, deployment.api.url + media_url):
            assert client.get(url, headers={"Range": "bytes=2-4"}).content == b"234"

    def test_readiness_is_degraded(self, client):
        assert client.get("/health/ready").json() == {"status": "degraded"}

    def test_sign_in_is_refused_until_redis_returns(self, deployment, client):
        assert client.post("/auth/code", json=SIGN_IN_BODY).status_code == 503
        deployment.redis.restart()
        assert client.post("/auth/code", json=SIGN_IN_BODY).status_code == 204

    def test_api_starts(self, deployment, client):
        deployment.api.restart()

        assert client.get("/catalog").status_code == 200


def test_api_is_alive_and_not_ready_without_postgresql(deployment, client):
    deployment.postgresql.kill()

    assert client.get("/health").status_code == 200
    assert client.get("/health/ready").status_code == 503


def test_nginx_sends_the_error_shape_without_the_api(deployment, client):
    deployment.api.kill()

    response = client.get("/catalog")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_media_is_served_without_the_api(deployment, client, media_url):
    deployment.api.kill()

    assert client.get(media_url).status_code == 200
