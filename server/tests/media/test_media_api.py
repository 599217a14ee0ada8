import pytest

from keviut.media.storage import store_file


@pytest.fixture
async def pdf_url(tmp_path, samples, media_directory):
    (tmp_path / "source.pdf").write_bytes(samples.pdf)
    return f"/media/{(await store_file(tmp_path / 'source.pdf', 'pdf')).path}"


async def test_file_is_immutable_and_not_compressed(client, pdf_url, samples):
    response = await client.get(pdf_url)
    assert response.content == samples.pdf
    assert response.headers["content-type"] == "application/pdf"
    assert response.headers["content-length"] == str(len(samples.pdf))
    assert "immutable" in response.headers["cache-control"]


async def test_range_gets_206(client, pdf_url, samples):
    response = await client.get(pdf_url, headers={"Range": "bytes=100-2099"})
    assert (response.status_code, response.content) == (206, samples.pdf[100:2100])


async def test_range_past_the_end_gets_416(client, pdf_url):
    assert (await client.get(pdf_url, headers={"Range": "bytes=99999999-"})).status_code == 416


async def test_head_has_the_length_and_no_body(client, pdf_url, samples):
    response = await client.head(pdf_url)
    assert (response.status_code, response.content) == (200, b"")
    assert response.headers["content-length"] == str(len(samples.pdf))


async def test_current_etag_gets_304(client, pdf_url):
    entity_tag = (await client.head(pdf_url)).headers["etag"]
    assert (await client.get(pdf_url, headers={"If-None-Match": entity_tag})).status_code == 304


@pytest.mark.parametrize(
    "path", [f"{'0' * 64}.pdf", "..%2Fsource.pdf", "%2E%2E", ".incoming", "%00.pdf"]
)
async def test_anything_but_a_stored_file_is_404(client, pdf_url, path):
    response = await client.get(f"/media/{path}")
    assert (response.status_code, response.json()["code"]) == (404, "not_found")
