from collections.abc import Callable, Iterable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

import psycopg

from tests.support.process import wait_until

Argument = TypeVar("Argument")
Result = TypeVar("Result")


def map_in_parallel(
    function: Callable[[Argument], Result], arguments: Iterable[Argument]
) -> list[Result]:
    with ThreadPoolExecutor(max_workers=16) as executor:
        return list(executor.map(function, arguments))


def wait_for_blocked_connections(database: psycopg.Connection, expected_count: int) -> None:
    query = """
        SELECT count(*) FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event_type = 'Lock'
    """
    wait_until(lambda: database.execute(query).fetchone()[0] == expected_count)
