import pytest


@pytest.fixture
def post_comment(client):
    async def post_comment(memorial, author, **fields):
        return await client.post(
            f"/memorials/{memorial.id}/comments",
            json={"text": "She taught me to read.", **fields},
            headers=author.headers,
        )

    return post_comment


@pytest.fixture
def list_comment_ids(client):
    """Return a function that lists the ids under the memorial's `path`, as `viewer` if given."""

    async def list_comment_ids(memorial, path="comments", viewer=None):
        headers = viewer.headers if viewer else {}
        response = await client.get(f"/memorials/{memorial.id}/{path}", headers=headers)
        return [item["id"] for item in response.raise_for_status().json()["items"]]

    return list_comment_ids
