"""The operator's commands. Settings come from environment variables."""

import sys
import uuid
from argparse import ArgumentParser, Namespace
from collections.abc import Sequence
from pathlib import Path

import uvicorn
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from sugi.backups.create import create_archive
from sugi.backups.errors import BackupError
from sugi.backups.restore import restore_archive
from sugi.logs import build_log_config
from sugi.maintenance import change_all_epochs, list_shop_ids, run_with_session
from sugi.migrate import migrate_database
from sugi.production import ProductionSettings
from sugi.settings import DatabaseSettings, StorageSettings

# A client's only WebSocket message is its token.
MAX_WEBSOCKET_MESSAGE_BYTES = 4096
SHUTDOWN_TIMEOUT_SECONDS = 20


def run_migrate(arguments: Namespace) -> None:
    """Upgrade the database to this version's schema."""
    migrate_database(DatabaseSettings().database_url)


def run_serve(arguments: Namespace) -> None:
    """Serve the API."""
    settings = ProductionSettings()
    uvicorn.run(
        "sugi.production:create_production_app",
        factory=True,
        host=arguments.host,
        port=arguments.port,
        workers=arguments.workers,
        log_config=build_log_config(settings.log_level),
        access_log=False,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


def run_backup(arguments: Namespace) -> None:
    """Write an archive of the given shops, or of all, and print each path."""
    settings = StorageSettings()
    for shop_id in arguments.shop_ids or run_with_session(settings, list_shop_ids):
        print(create_archive(settings, str(shop_id)).path)


def run_restore(arguments: Namespace) -> None:
    """Replace a shop's records with those of an archive, and change its sync epoch."""
    settings = StorageSettings()
    manifest = run_with_session(
        settings, lambda session: restore_archive(session, settings, arguments.archive)
    )
    print(f"Restored {manifest.record_count} records of shop {manifest.shop_id}.")


def run_change_epochs(arguments: Namespace) -> None:
    """Change every shop's sync epoch, after a restore of the whole database."""
    shop_count = run_with_session(DatabaseSettings(), change_all_epochs)
    print(f"Changed the sync epoch of {shop_count} shops.")


def build_parser() -> ArgumentParser:
    parser = ArgumentParser(prog="sugi", description=__doc__)
    subparsers = parser.add_subparsers(required=True, metavar="COMMAND")
    commands = {}
    for name, run_command in {
        "migrate": run_migrate,
        "serve": run_serve,
        "backup": run_backup,
        "restore": run_restore,
        "change-epochs": run_change_epochs,
    }.items():
        commands[name] = subparsers.add_parser(name, help=run_command.__doc__)
        commands[name].set_defaults(run_command=run_command)
    commands["serve"].add_argument("--host", default="127.0.0.1")
    commands["serve"].add_argument("--port", type=int, default=8000)
    commands["serve"].add_argument("--workers", type=int, default=1)
    commands["backup"].add_argument("shop_ids", metavar="SHOP_ID", type=uuid.UUID, nargs="*")
    commands["restore"].add_argument("archive", metavar="ARCHIVE", type=Path)
    return parser


def format_settings_error(error: ValidationError) -> str:
    return "\n".join(f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())


def main(argv: Sequence[str] | None = None) -> None:
    arguments = build_parser().parse_args(argv)
    try:
        arguments.run_command(arguments)
    except ValidationError as error:
        sys.exit(format_settings_error(error))
    except OperationalError as error:
        sys.exit(f"The database at DATABASE_URL failed: {error.orig}")
    except (BackupError, OSError) as error:
        sys.exit(str(error))
