"""A temporary PostgreSQL cluster, which a test may crash."""

import os
import shutil
import signal
import subprocess
import tempfile
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg

from tests.support.process import find_free_port, wait_until

# PostgreSQL refuses to run as root.
PROCESS_USER = "nobody" if os.geteuid() == 0 else None


def find_program(name: str) -> str | Path:
    """Debian keeps the server programs off PATH."""
    path = shutil.which(name) or max(
        Path("/usr/lib/postgresql").glob(f"*/bin/{name}"), default=None
    )
    assert path, f"PostgreSQL's {name} is not on PATH"
    return path


class Cluster:
    def __init__(self, directory: str) -> None:
        self._directory = directory
        self._port = find_free_port()
        self.database_url = f"postgresql://sugi@127.0.0.1:{self._port}/postgres"

    def start(self) -> None:
        options = ["-D", ".", "-h", "127.0.0.1", "-p", str(self._port), "-k", ""]
        self._process = subprocess.Popen(
            [find_program("postgres"), *options], cwd=self._directory, user=PROCESS_USER
        )
        wait_until(self._is_ready)

    def crash(self) -> None:
        """SIGQUIT stops without a checkpoint, so the next start runs crash recovery."""
        self._process.send_signal(signal.SIGQUIT)
        self._process.wait()

    def _is_ready(self) -> bool:
        try:
            psycopg.connect(self.database_url).close()
        except psycopg.OperationalError:
            return False
        return True


@contextmanager
def start_cluster() -> Iterator[Cluster]:
    with tempfile.TemporaryDirectory() as directory:
        if PROCESS_USER:
            shutil.chown(directory, PROCESS_USER)
        options = ["--username=sugi", "--auth=trust", "--encoding=UTF8", "--no-locale", "--no-sync"]
        subprocess.run(
            [find_program("initdb"), *options, "."], cwd=directory, user=PROCESS_USER, check=True
        )
        cluster = Cluster(directory)
        try:
            cluster.start()
            yield cluster
        finally:
            cluster.crash()
