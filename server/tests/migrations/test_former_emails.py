import asyncio

import asyncpg
import pytest
from alembic import command

from dev.databases import create_alembic_config

REVISION_0001_ROWS = """
INSERT INTO users (id, email, email_verified, display_name, password_hash, plus_status, created_at)
SELECT gen_random_uuid(), email, true, 'Noor', '', 'none', now()
FROM unnest(ARRAY['owner@example.com', 'new@example.com', 'unchanged@example.com']) AS email;

INSERT INTO issued_slugs VALUES ('7K2M9QX4TB');

INSERT INTO memorials (
    id, owner_id, qr_slug, full_name, birth_date, birth_date_precision, birth_date_approximate,
    passing_date, passing_date_precision, passing_date_approximate, bio, obituary, visibility,
    rating_avg, rating_count, content_version, created_at, updated_at
)
SELECT gen_random_uuid(), id, '7K2M9QX4TB', 'Ada Quill', '1938-03-14', 'day', false,
    '2024-11-02', 'day', false, '', '', 'private', 0, 0, 1, now(), now()
FROM users WHERE email = 'owner@example.com';

INSERT INTO invites (id, memorial_id, email, role, status, token, user_id, created_at)
SELECT gen_random_uuid(), (SELECT id FROM memorials), invite_email, 'viewer', status::invitestatus,
    md5(invite_email), (SELECT id FROM users WHERE email = user_email), now()
FROM (VALUES
    ('former@example.com', 'accepted', 'new@example.com'),
    ('unchanged@example.com', 'accepted', 'unchanged@example.com'),
    ('pending@example.com', 'pending', NULL)
) AS rows (invite_email, status, user_email);
"""


@pytest.fixture
async def connection(empty_database_url):
    connection = await asyncpg.connect(empty_database_url)
    yield connection
    await connection.close()


async def test_upgrade_recovers_former_addresses_from_accepted_invites(
    empty_database_url, connection
):
    config = create_alembic_config(empty_database_url)
    await asyncio.to_thread(command.upgrade, config, "0001")
    await connection.execute(REVISION_0001_ROWS)

    await asyncio.to_thread(command.upgrade, config, "0002")

    rows = await connection.fetch(
        "SELECT users.email, former_emails.email FROM former_emails JOIN users ON id = user_id"
    )
    assert [tuple(row) for row in rows] == [("new@example.com", "former@example.com")]
