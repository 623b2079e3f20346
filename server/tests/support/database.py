import os
import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from urllib.parse import urlsplit

import psycopg

from dev.database import create_database_if_missing, drop_database
from sugi.migrate import migrate_database

SERVER_URL = os.environ.get("TEST_DATABASE_URL", "postgresql://localhost/postgres")


@contextmanager
def reserve_database_url() -> Iterator[str]:
    """Yield the URL of a database that does not exist yet, and drop it afterwards."""
    url = urlsplit(SERVER_URL)
    database_url = f"{url.scheme}://{url.netloc}/sugi_test_{uuid.uuid4().hex}?{url.query}"
    try:
        yield database_url
    finally:
        drop_database(database_url)


@contextmanager
def create_temporary_database() -> Iterator[str]:
    with reserve_database_url() as database_url:
        create_database_if_missing(database_url)
        migrate_database(database_url)
        yield database_url


def terminate_connections(database: psycopg.Connection) -> None:
    """End every other connection to the test database, as a restart of PostgreSQL would."""
    database.execute("""
        SELECT pg_terminate_backend(pid, timeout => 10000) FROM pg_stat_activity
        WHERE datname = current_database() AND pid <> pg_backend_pid()
    """)
