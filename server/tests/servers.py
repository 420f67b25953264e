"""Redis and PostgreSQL servers that belong to one test module, so that it can kill them."""

import os
import shutil
import subprocess
from pathlib import Path

import redis

from dev.processes import find_free_port


class RedisServer:
    """A server without persistence: it is empty after each start."""

    def __init__(self, data_directory):
        self.port = find_free_port()
        self.data_directory = data_directory
        self.url = f"redis://127.0.0.1:{self.port}"
        self.client = redis.Redis.from_url(self.url)

    def start_process(self):
        command = ["redis-server", "--bind", "127.0.0.1", "--port", str(self.port), "--save", ""]
        self.process = subprocess.Popen(command, cwd=self.data_directory, stdout=subprocess.DEVNULL)

    def kill_process(self):
        self.process.kill()
        self.process.wait()


class PostgresCluster:
    def __init__(self, data_directory):
        self.port = find_free_port()
        self.data_directory = data_directory
        self.url = f"postgresql://rosemary@127.0.0.1:{self.port}/rosemary"
        # PostgreSQL refuses to run as root.
        self.user = "nobody" if os.geteuid() == 0 else None
        if self.user:
            shutil.chown(data_directory, self.user)
        self.run_program(
            "initdb", "--username=rosemary", "--auth=trust", "--no-sync", "--no-locale"
        )

    def run_program(self, name, *arguments):
        directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        command = [Path(directory, name), "--pgdata", self.data_directory, *arguments]
        subprocess.run(
            command, user=self.user, cwd=self.data_directory, stdout=subprocess.DEVNULL, check=True
        )

    def start_process(self):
        options = f"-h 127.0.0.1 -p {self.port} -k ''"
        self.run_program(
            "pg_ctl", "start", "--timeout=300", "--log=server.log", "--options", options
        )

    def kill_process(self):
        """Stop without a checkpoint, so that the next start runs crash recovery."""
        self.run_program("pg_ctl", "stop", "--mode=immediate")
