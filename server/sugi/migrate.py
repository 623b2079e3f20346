"""`python -m sugi.migrate` upgrades the database at DATABASE_URL to the newest revision."""

from alembic import command
from alembic.config import Config

from sugi.settings import DatabaseSettings


def create_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "sugi:migrations")
    return config


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


if __name__ == "__main__":
    migrate_database(DatabaseSettings().database_url)
