import asyncio
import sqlite3
from contextlib import asynccontextmanager, closing, contextmanager
from datetime import timedelta

import httpx
import pytest
from aiosmtpd.controller import Controller
from sqlalchemy import func, select, text
from websockets.asyncio.client import connect

from dev.fake_payments.processor import APPROVED_CARD
from rosemary.core.database import get_current_time
from rosemary.core.models import Job
from rosemary.core.storage import get_staging_root
from rosemary.orders.models import Order
from tests.fixtures.mail import Inbox
from tests.media.samples import PHOTO, encode_video
from tests.synchronization import BLOCKED_BACKEND_QUERY, TIMEOUT_SECONDS, wait_until


@contextmanager
def cause_outage(server):
    server.kill_process()
    try:
        yield
    finally:
        server.start_process()


@contextmanager
def run_smtp_server(settings):
    controller = Controller(
        Inbox(),
        settings.smtp_host,
        settings.smtp_port,
        server_hostname="localhost",
        ready_timeout=TIMEOUT_SECONDS,
    )
    controller.start()
    try:
        yield controller.handler
    finally:
        controller.stop()


@pytest.fixture
async def block_media_commit(context, execute_statement):
    """Yield a context manager during which a commit that inserts a media item waits for a lock."""

    @asynccontextmanager
    async def block_media_commit():
        async with context.session_factory.begin() as session:
            await session.execute(text("SELECT pg_advisory_xact_lock(1)"))
            yield session

    await execute_statement(
        text(
            "CREATE FUNCTION wait_for_lock() RETURNS trigger LANGUAGE plpgsql "
            "AS 'BEGIN PERFORM pg_advisory_xact_lock(1); RETURN NULL; END'"
        )
    )
    await execute_statement(
        text(
            "CREATE CONSTRAINT TRIGGER block_commit AFTER INSERT ON media_items "
            "INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION wait_for_lock()"
        )
    )
    yield block_media_commit
    await execute_statement(text("DROP FUNCTION wait_for_lock CASCADE"))


async def test_worker_killed_during_a_transcode(
    deployment, public_memorial, upload_file, retry_jobs, assert_uploads_are_intact
):
    with deployment.ffmpeg.block_exit():
        upload = await upload_file(public_memorial, encode_video())
        await deployment.ffmpeg.wait_for_output()
        deployment.kill_worker()

    deployment.start_worker()
    await retry_jobs()

    await assert_uploads_are_intact(upload)


async def test_api_killed_while_receiving_an_upload(
    deployment, client, owner, public_memorial, upload_file, assert_uploads_are_intact
):
    acknowledged_upload = await upload_file(public_memorial, PHOTO, key="first")

    async def stream_until_killed():
        yield b'--b\r\nContent-Disposition: form-data; name="file"\r\n\r\n' + PHOTO[:100]
        await wait_until(lambda: any(get_staging_root(deployment.settings).glob("upload-*/*")))
        deployment.kill_api()

    headers = {"Content-Type": "multipart/form-data; boundary=b", "Idempotency-Key": "second"}
    with pytest.raises(httpx.TransportError):
        await client.post(
            f"/memorials/{public_memorial.id}/media",
            content=stream_until_killed(),
            headers=owner.headers | headers,
        )
    deployment.start_api()
    await upload_file(public_memorial, PHOTO, key="first")
    retried_upload = await upload_file(public_memorial, PHOTO, key="second")

    await assert_uploads_are_intact(acknowledged_upload, retried_upload)


@pytest.mark.parametrize("is_rolled_back", [True, False])
async def test_api_killed_between_storing_an_original_and_committing_its_row(
    deployment,
    public_memorial,
    upload_file,
    block_media_commit,
    retry_jobs,
    assert_uploads_are_intact,
    is_rolled_back,
):
    async with block_media_commit() as session:
        upload = asyncio.create_task(upload_file(public_memorial, PHOTO, key="key"))
        backend_id = await wait_until(lambda: session.scalar(BLOCKED_BACKEND_QUERY))
        deployment.kill_api()
        if is_rolled_back:
            await session.execute(select(func.pg_terminate_backend(backend_id)))
    with pytest.raises(httpx.TransportError):
        await upload

    deployment.start_api()
    await retry_jobs()
    retried_upload = await upload_file(public_memorial, PHOTO, key="key")

    await assert_uploads_are_intact(retried_upload)


async def test_api_killed_between_creating_a_payment_and_recording_it(
    deployment,
    context,
    buyer,
    buyer_cart_item,
    payments,
    list_payment_statuses,
    wait_for_jobs,
    assert_uploads_are_intact,
):
    async with context.session_factory.begin() as session:
        # The processor cannot answer until the test holds the lock of the committed order.
        with closing(sqlite3.connect(payments.store.path)) as processor_connection:
            processor_connection.execute("BEGIN EXCLUSIVE")
            checkout = asyncio.create_task(buyer.post_order("checkout"))
            order_id = await wait_until(lambda: session.scalar(select(Order.id).with_for_update()))
        await wait_until(list_payment_statuses)
        deployment.kill_api()
    with pytest.raises(httpx.TransportError):
        await checkout

    deployment.start_api()
    with run_smtp_server(deployment.settings) as inbox:
        order = await buyer.place_order("checkout")
        await payments.submit_card(order["paymentId"], APPROVED_CARD)
        await buyer.confirm_payment(order)
        await wait_for_jobs()

    assert order["id"] == str(order_id)
    assert await buyer.list_order_statuses() == ["paid"]
    assert await list_payment_statuses() == ["succeeded"]
    assert len(inbox.list_mail(buyer.email)) == 1
    await assert_uploads_are_intact()


async def test_redis_killed_and_emptied(
    deployment, redis_server, public_memorial, upload_file, assert_uploads_are_intact
):
    with deployment.ffmpeg.block_exit():
        running_upload = await upload_file(public_memorial, encode_video())
        await deployment.ffmpeg.wait_for_output()
        queued_upload = await upload_file(public_memorial, PHOTO)
        with cause_outage(redis_server):
            unqueued_upload = await upload_file(public_memorial, PHOTO)

    # The test redispatches nothing: the worker and beat must reconnect and find the jobs.
    await assert_uploads_are_intact(running_upload, queued_upload, unqueued_upload)


async def test_memorial_stays_readable_while_redis_is_down(
    redis_server, client, public_memorial, create_media_item
):
    item = await create_media_item(public_memorial)
    paths = [
        f"/m/{public_memorial.qr_slug}",
        f"/memorials/{public_memorial.id}",
        f"/media/{item.id}/large.webp",
        "/search?name=Ada",
        "/ready",
    ]

    with cause_outage(redis_server):
        statuses = {path: (await client.get(path)).status_code for path in paths}

    assert statuses == dict.fromkeys(paths, 200)


async def test_first_request_after_a_postgres_restart_succeeds(
    deployment, postgres_cluster, client, public_memorial, upload_file, assert_uploads_are_intact
):
    with deployment.ffmpeg.block_exit():
        upload = await upload_file(public_memorial, encode_video())
        await deployment.ffmpeg.wait_for_output()
        postgres_cluster.kill_process()
        postgres_cluster.start_process()

    response = await client.get(f"/memorials/{public_memorial.id}")

    assert response.status_code == 200
    await assert_uploads_are_intact(upload)


async def test_postgres_killed_between_storing_an_original_and_committing_its_row(
    postgres_cluster,
    public_memorial,
    upload_file,
    block_media_commit,
    retry_jobs,
    assert_uploads_are_intact,
):
    async with block_media_commit() as session:
        upload = asyncio.create_task(upload_file(public_memorial, PHOTO, key="key"))
        await wait_until(lambda: session.scalar(BLOCKED_BACKEND_QUERY))
        with cause_outage(postgres_cluster):
            response = await upload
        await session.invalidate()

    await retry_jobs()
    retried_upload = await upload_file(public_memorial, PHOTO, key="key")

    assert response.status_code == 503
    await assert_uploads_are_intact(retried_upload)


async def test_requests_are_asked_to_retry_while_postgres_is_down(
    postgres_cluster, client, public_memorial, upload_file, assert_uploads_are_intact
):
    with cause_outage(postgres_cluster):
        upload = await upload_file(public_memorial, PHOTO)
        page = await client.get(f"/m/{public_memorial.qr_slug}", headers={"Accept": "text/html"})
        readiness, health = await client.get("/ready"), await client.get("/health")
        async with connect(f"ws://127.0.0.1:{client.base_url.port}/live", proxy=None) as socket:
            await socket.send('{"memorialIds": []}')
            await socket.wait_closed()

    assert (upload.status_code, upload.json()["code"]) == (503, "service_unavailable")
    assert (page.status_code, "try again" in page.text) == (503, True)
    assert (readiness.status_code, health.status_code) == (503, 200)
    assert socket.close_code == 1013
    await assert_uploads_are_intact()


async def test_mail_is_delivered_once_after_an_smtp_outage(
    deployment, client, execute_statement, retry_jobs, assert_uploads_are_intact
):
    account = {"email": "ruth@example.com", "password": "sweet peas in june", "displayName": "Ruth"}

    async def has_attempt_failed():
        # A failure replaces the lease with the shorter retry delay.
        is_postponed = Job.run_at < get_current_time() + timedelta(seconds=20)
        query = select(Job.id).where(Job.attempt_count > 0, is_postponed)
        return (await execute_statement(query)).first()

    token = (await client.post("/auth/signup", json=account)).json()["token"]
    await wait_until(has_attempt_failed)
    with run_smtp_server(deployment.settings) as inbox:
        await retry_jobs()

    body = {"code": inbox.get_latest_code(account["email"])}
    response = await client.post(
        "/auth/verify", json=body, headers={"Authorization": f"Bearer {token}"}
    )
    assert (len(inbox.mails), response.status_code) == (1, 200)
    await assert_uploads_are_intact()
