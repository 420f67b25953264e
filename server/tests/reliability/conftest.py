"""Real API and worker processes on their own PostgreSQL and Redis.

`context` and `client` are overridden, so the shared fixtures create their data on these servers.
"""

import os
import tempfile
from contextlib import ExitStack
from unittest.mock import patch

import httpx
import pytest
from sqlalchemy import func, select, update

from dev.databases import prepare_database
from dev.processes import find_free_port, start_api, start_module
from dev.services import create_dev_services
from dev.settings import DevSettings
from rosemary.core.celery_app import create_celery
from rosemary.core.context import open_context
from rosemary.core.database import get_current_time
from rosemary.core.discovery import import_feature_modules
from rosemary.core.engine import create_database_engine
from rosemary.core.models import Job
from rosemary.core.storage import get_staging_root
from rosemary.core.tasks import redispatch_due_jobs
from rosemary.media.paths import RENDITIONS_BY_KIND, get_original_path, get_rendition_path
from rosemary.media.tasks import delete_abandoned_uploads
from rosemary.operations import stored_media
from tests.servers import PostgresCluster, RedisServer
from tests.synchronization import TIMEOUT_SECONDS, ProgramWrapper, wait_until

WORKER_COMMAND = (
    "celery --quiet --app dev.worker worker --queues default,transcode --concurrency 1 "
    "--without-mingle --without-gossip --beat --scheduler celery.beat:Scheduler"
)


class Deployment:
    """Starts the API and the worker, and kills their process groups with SIGKILL."""

    def __init__(self, settings, ffmpeg):
        self.settings, self.ffmpeg = settings, ffmpeg
        self.api_stack, self.worker_stack = ExitStack(), ExitStack()
        limits = httpx.Limits(max_keepalive_connections=0)
        self.client = httpx.AsyncClient(timeout=TIMEOUT_SECONDS, limits=limits)

    def start_api(self):
        self.client.base_url = self.api_stack.enter_context(start_api(self.settings)).origin

    def start_worker(self):
        with patch.dict(os.environ, PATH=self.ffmpeg.search_path):
            self.worker_stack.enter_context(start_module(self.settings, *WORKER_COMMAND.split()))

    def kill_api(self):
        self.api_stack.close()

    def kill_worker(self):
        self.worker_stack.close()


async def clean_staging_root(context):
    """Run the hourly cleanup as if every staging directory had reached its maximum age."""
    for path in get_staging_root(context.settings).rglob("*"):
        os.utime(path, (0, 0))
    await delete_abandoned_uploads(context)


def list_files(settings):
    return {path for path in settings.media_directory.rglob("*") if path.is_file()}


def list_expected_files(settings, items):
    return {get_original_path(settings, item) for item in items} | {
        get_rendition_path(settings, item, rendition)
        for item in items
        for rendition in RENDITIONS_BY_KIND[item.kind]
    }


@pytest.fixture(scope="module")
def postgres_cluster():
    # An unprivileged user cannot enter pytest's temporary directory.
    with tempfile.TemporaryDirectory() as directory:
        cluster = PostgresCluster(directory)
        cluster.start_process()
        try:
            prepare_database(cluster.url)
            yield cluster
        finally:
            cluster.kill_process()


@pytest.fixture(scope="module")
def redis_server(tmp_path_factory):
    server = RedisServer(tmp_path_factory.mktemp("redis"))
    server.start_process()
    yield server
    server.kill_process()


@pytest.fixture(scope="module")
def deployment(postgres_cluster, redis_server, tmp_path_factory):
    directory = tmp_path_factory.mktemp("deployment")
    settings = DevSettings(
        database_url=postgres_cluster.url,
        redis_url=redis_server.url,
        media_directory=directory / "media",
        smtp_host="127.0.0.1",
        smtp_port=find_free_port(),
    )
    deployment = Deployment(settings, ProgramWrapper(directory, "ffmpeg"))
    with deployment.api_stack, deployment.worker_stack:
        deployment.start_worker()
        deployment.start_api()
        yield deployment


@pytest.fixture
async def context(deployment):
    import_feature_modules("tasks")
    settings = deployment.settings
    engine = create_database_engine(settings, is_pooled=True)
    with create_celery(settings) as celery:
        async with open_context(settings, create_dev_services(settings), engine, celery) as context:
            yield context


@pytest.fixture
def client(deployment):
    return deployment.client


@pytest.fixture
def wait_for_jobs(execute_statement):
    async def are_jobs_finished():
        return (await execute_statement(select(func.count(Job.id)))).scalar_one() == 0

    return lambda: wait_until(are_jobs_finished)


@pytest.fixture
def retry_jobs(context, execute_statement, wait_for_jobs):
    """Return a function that ends every lease and retry delay, and waits for the worker."""

    async def retry_jobs():
        await execute_statement(update(Job).values(run_at=get_current_time()))
        await redispatch_due_jobs(context)
        await wait_for_jobs()

    return retry_jobs


@pytest.fixture
def assert_uploads_are_intact(context, client, owner, public_memorial, wait_for_jobs):
    """Return a function that proves no upload was lost or duplicated, and no file is orphaned."""

    async def assert_uploads_are_intact(*acknowledged_responses):
        await wait_for_jobs()
        await clean_staging_root(context)
        path = f"/memorials/{public_memorial.id}/media/all"
        listed_items = (await client.get(path, headers=owner.headers)).json()["items"]
        assert [(item["id"], item["status"]) for item in listed_items] == [
            (response.json()["id"], "ready") for response in acknowledged_responses
        ]
        items = [item async for item in stored_media.iterate_items(context)]
        assert not any([await stored_media.verify_item(context, item) for item in items])
        assert list_files(context.settings) == list_expected_files(context.settings, items)

    return assert_uploads_are_intact
