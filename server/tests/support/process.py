"""A server in its own process."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import AbstractContextManager, contextmanager
from dataclasses import dataclass
from pathlib import Path
from typing import IO

import httpx2

from sugi.settings import Settings

SERVER_DIRECTORY = Path(__file__).parents[2]
TIMEOUT_SECONDS = 30
POLL_INTERVAL_SECONDS = 0.02


@dataclass(frozen=True)
class ServerProcess:
    process: subprocess.Popen
    client: httpx2.Client
    port: int


def wait_until(condition: Callable[[], object]) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"condition is false after {TIMEOUT_SECONDS} s"
        time.sleep(POLL_INTERVAL_SECONDS)


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def is_healthy(client: httpx2.Client) -> bool:
    try:
        return client.get("/health").is_success
    except httpx2.TransportError:
        return False


def build_environment(settings: Settings) -> dict[str, str]:
    return {
        "DATABASE_URL": settings.database_url,
        "STORAGE_DIRECTORY": str(settings.storage_directory),
        "TOKEN_SECRET": settings.token_secret.get_secret_value(),
    }


def start_server_process(
    settings: Settings, port: int | None = None
) -> AbstractContextManager[ServerProcess]:
    """Start a server that accepts the tokens of any other server with the same `settings`."""
    return run_server([sys.executable, "-m", "dev"], build_environment(settings), port=port)


@contextmanager
def run_server(
    command: list[str | Path],
    environment: dict[str, str],
    *,
    port: int | None = None,
    cwd: Path = SERVER_DIRECTORY,
    stderr: IO | None = None,
) -> Iterator[ServerProcess]:
    port = port or find_free_port()
    with (
        subprocess.Popen(
            [*command, "--port", str(port)], cwd=cwd, env=os.environ | environment, stderr=stderr
        ) as process,
        httpx2.Client(
            base_url=f"http://127.0.0.1:{port}", timeout=TIMEOUT_SECONDS, trust_env=False
        ) as client,
    ):
        try:
            wait_until(lambda: is_healthy(client))
            yield ServerProcess(process, client, port)
        finally:
            process.kill()
