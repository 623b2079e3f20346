"""Creation and removal of local databases."""

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

from sugi.database import CONNECT_TIMEOUT_SECONDS


def execute_on_server(database_url: str, statement: sql.SQL) -> None:
    """Execute `statement`, with the URL's database name for `{}`, in the `postgres` database."""
    name = sql.Identifier(str(conninfo_to_dict(database_url)["dbname"]))
    with psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
    ) as connection:
        connection.execute(statement.format(name))


def create_database_if_missing(database_url: str) -> None:
    try:
        psycopg.connect(database_url, connect_timeout=CONNECT_TIMEOUT_SECONDS).close()
    except psycopg.OperationalError:
        statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
        execute_on_server(database_url, statement)


def drop_database(database_url: str) -> None:
    execute_on_server(database_url, sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)"))
