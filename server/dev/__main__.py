"""`python -m dev` prepares the database at DATABASE_URL and serves the development API."""

import argparse
import sys

import psycopg
import uvicorn

from dev.app import DevSettings
from dev.database import create_database_if_missing
from sugi.migrate import migrate_database


def prepare_database(database_url: str) -> None:
    try:
        create_database_if_missing(database_url)
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"Cannot use PostgreSQL at DATABASE_URL; start it or set the variable ({cause})")
    migrate_database(database_url)


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    arguments = parser.parse_args()

    prepare_database(DevSettings().database_url)
    uvicorn.run(
        "dev.app:create_dev_app",
        factory=True,
        host=arguments.host,
        port=arguments.port,
        log_level="warning",
        # Above Node's 5 s, so that a test client never reuses a connection that is being closed.
        timeout_keep_alive=75,
    )


if __name__ == "__main__":
    main()
