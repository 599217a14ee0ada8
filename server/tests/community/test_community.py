from uuid import uuid4

import pytest
from pydantic import ValidationError

from keviut.community.admin.schemas import GroupLinkCreate
from keviut.community.schemas import JoinRequestCreate
from tests.community.bodies import CLASS_BODY, GROUP_LINK_BODY, JOIN_BODY, MEMBERSHIP_BODY
from tests.donations.fixtures import FORM_INPUT_CASES

RESOURCES = [
    ("classes", CLASS_BODY, "title_he"),
    ("memberships", MEMBERSHIP_BODY, "title_he"),
    ("group-links", GROUP_LINK_BODY, "theme_he"),
]


@pytest.fixture
async def membership_url(editor_client):
    membership = (await editor_client.post("/admin/memberships", json={"title_he": "חבורה"})).json()
    return f"/memberships/{membership['id']}"


async def list_join_requests(editor_client, **params):
    return (await editor_client.get("/admin/join-requests", params=params)).json()["items"]


@pytest.mark.parametrize(("resource", "body", "label_field"), RESOURCES)
class TestResource:
    async def test_created_item_is_public(self, editor_client, resource, body, label_field):
        item = (await editor_client.post(f"/admin/{resource}", json=body)).json()
        assert item.items() >= body.items()
        del editor_client.headers["Authorization"]
        assert (await editor_client.get(f"/{resource}")).json() == [item]

    async def test_update_changes_only_its_field(self, editor_client, resource, body, label_field):
        item = (await editor_client.post(f"/admin/{resource}", json=body)).json()
        url = f"/admin/{resource}/{item['id']}"
        await editor_client.patch(url, json={label_field: "שם חדש"})
        assert (await editor_client.get(url)).json() == item | {label_field: "שם חדש"}

    async def test_search_finds_the_item(self, editor_client, resource, body, label_field):
        await editor_client.post(f"/admin/{resource}", json=body)
        item = (
            await editor_client.post(f"/admin/{resource}", json=body | {label_field: "אחר"})
        ).json()
        page = (await editor_client.get(f"/admin/{resource}", params={"q": "אחר"})).json()
        assert page == {"items": [item], "total": 1}

    async def test_deleted_item_is_not_public(self, editor_client, resource, body, label_field):
        item = (await editor_client.post(f"/admin/{resource}", json=body)).json()
        await editor_client.delete(f"/admin/{resource}/{item['id']}")
        assert (await editor_client.get(f"/{resource}")).json() == []

    async def test_each_change_is_audited_and_announced(
        self, editor_client, published_topics, resource, body, label_field
    ):
        item = (await editor_client.post(f"/admin/{resource}", json=body)).json()
        await editor_client.patch(f"/admin/{resource}/{item['id']}", json={label_field: "שם חדש"})
        await editor_client.delete(f"/admin/{resource}/{item['id']}")
        page = (await editor_client.get(f"/admin/audit-entries?resource={resource}")).json()
        assert [entry["action"] for entry in page["items"]] == ["create", "update", "delete"]
        assert published_topics == ["community"] * 3


async def test_duplicate_class_is_a_conflict(editor_client):
    await editor_client.post("/admin/classes", json=CLASS_BODY)
    response = await editor_client.post("/admin/classes", json=CLASS_BODY | {"time": "7:30"})
    assert (response.status_code, response.json()["code"]) == (409, "duplicate_class")


@pytest.mark.parametrize("url", FORM_INPUT_CASES["groupUrl"]["valid"])
def test_https_link_is_accepted(url):
    assert GroupLinkCreate(theme_he="הלכה", url=url).url.startswith("https://example.org")


@pytest.mark.parametrize("url", FORM_INPUT_CASES["groupUrl"]["invalid"])
def test_other_link_is_rejected(url):
    with pytest.raises(ValidationError):
        GroupLinkCreate(theme_he="הלכה", url=url)


@pytest.mark.parametrize("contact", FORM_INPUT_CASES["contact"]["valid"])
def test_valid_contact_is_stored_without_separators(contact):
    assert not set(JoinRequestCreate(name="שם", contact=contact).contact) & set(" -()\u202a")


@pytest.mark.parametrize("contact", FORM_INPUT_CASES["contact"]["invalid"])
def test_invalid_contact_is_rejected(contact):
    with pytest.raises(ValidationError):
        JoinRequestCreate(name="שם", contact=contact)


async def test_editors_receive_a_join_request(editor_client, membership_url):
    assert (
        await editor_client.post(f"{membership_url}/join-requests", json=JOIN_BODY)
    ).status_code == 204
    [request] = await list_join_requests(editor_client, is_handled=False)
    assert (request["membership_title_he"], request["contact"]) == ("חבורה", "0501234567")


async def test_repeated_join_request_creates_one_row(editor_client, membership_url):
    for contact in ("050-123-4567", "0501234567"):
        await editor_client.post(
            f"{membership_url}/join-requests", json=JOIN_BODY | {"contact": contact}
        )
    assert len(await list_join_requests(editor_client)) == 1


async def test_handled_join_request_is_filtered_out(editor_client, membership_url):
    await editor_client.post(f"{membership_url}/join-requests", json=JOIN_BODY)
    [request] = await list_join_requests(editor_client)
    response = await editor_client.patch(
        f"/admin/join-requests/{request['id']}", json={"is_handled": True}
    )
    assert response.json() == request | {"is_handled": True}
    assert await list_join_requests(editor_client, is_handled=False) == []


async def test_deleted_join_request_leaves_no_personal_data(editor_client, membership_url):
    await editor_client.post(f"{membership_url}/join-requests", json=JOIN_BODY)
    [request] = await list_join_requests(editor_client)
    await editor_client.delete(f"/admin/join-requests/{request['id']}")
    assert await list_join_requests(editor_client) == []
    assert JOIN_BODY["name"] not in (await editor_client.get("/admin/audit-entries")).text


async def test_deleting_a_membership_deletes_its_requests(editor_client, membership_url):
    await editor_client.post(f"{membership_url}/join-requests", json=JOIN_BODY)
    await editor_client.delete(f"/admin{membership_url}")
    assert await list_join_requests(editor_client) == []


async def test_closed_membership_is_not_listed(editor_client, membership_url):
    await editor_client.patch(f"/admin{membership_url}", json={"open": False})
    assert (await editor_client.get("/memberships")).json() == []


async def test_closed_membership_rejects_join_requests(editor_client, membership_url):
    await editor_client.patch(f"/admin{membership_url}", json={"open": False})
    response = await editor_client.post(f"{membership_url}/join-requests", json=JOIN_BODY)
    assert (response.status_code, response.json()["code"]) == (409, "membership_closed")


async def test_unknown_membership_is_not_found(client):
    response = await client.post(f"/memberships/{uuid4()}/join-requests", json=JOIN_BODY)
    assert response.status_code == 404


async def test_join_requests_are_rate_limited(client, membership_url):
    url = f"{membership_url}/join-requests"
    responses = [await client.post(url, json=JOIN_BODY) for _ in range(21)]
    assert [response.status_code for response in responses] == [204] * 20 + [429]
