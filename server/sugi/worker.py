"""Background jobs: `celery --app sugi.worker worker --beat`. The API never calls the broker."""

import logging.config
from functools import partial

from celery import Celery, signals
from celery.schedules import crontab

from sugi import maintenance
from sugi.backups.archives import find_latest_archive, prune_archives
from sugi.backups.create import create_archive
from sugi.database import TRANSIENT_DATABASE_ERRORS
from sugi.logs import build_log_config
from sugi.mail.monthly import send_monthly_archive
from sugi.mail.smtp import SmtpMailSender
from sugi.senders import SendError
from sugi.settings import WorkerSettings
from sugi.storage import get_archive_directory

SMTP_TIMEOUT_SECONDS = 300
RETRIED_ERRORS = (*TRANSIENT_DATABASE_ERRORS, OSError, SendError)

settings = WorkerSettings()

app = Celery("sugi", broker=settings.redis_url)
app.conf.update(
    timezone="Asia/Kolkata",
    broker_transport_options={"global_keyprefix": settings.redis_key_prefix},
    broker_connection_max_retries=None,
    # The task of a worker that crashes is delivered again. Every task is safe to repeat.
    task_acks_late=True,
    worker_prefetch_multiplier=1,
    beat_schedule_filename=str(settings.storage_directory / "celerybeat-schedule"),
    beat_schedule={
        "nightly-backups": {
            "task": "sugi.worker.enqueue_backups",
            "schedule": crontab(hour=2, minute=0),
        },
        "hourly-code-purge": {"task": "sugi.worker.purge_codes", "schedule": crontab(minute=30)},
    },
)
retried_task = app.task(autoretry_for=RETRIED_ERRORS, retry_backoff=60, max_retries=5)


@signals.setup_logging.connect
def configure_logging(**_: object) -> None:
    logging.config.dictConfig(build_log_config(settings.log_level))


@retried_task
def enqueue_backups() -> None:
    for shop_id in maintenance.run_with_session(settings, maintenance.list_shop_ids):
        back_up_shop.delay(shop_id)


@retried_task
def back_up_shop(shop_id: str) -> None:
    create_archive(settings, shop_id)
    prune_archives(
        get_archive_directory(settings, shop_id),
        recent_count=settings.backup_recent_count,
        monthly_count=settings.backup_monthly_count,
    )
    mail_latest_archive.delay(shop_id)


@retried_task
def mail_latest_archive(shop_id: str) -> None:
    archive = find_latest_archive(get_archive_directory(settings, shop_id))
    if archive is None:
        return
    send_archive = partial(
        send_monthly_archive,
        mail_sender=SmtpMailSender(settings, timeout_seconds=SMTP_TIMEOUT_SECONDS),
        shop_id=shop_id,
        archive=archive,
        max_attachment_bytes=settings.mail_max_attachment_bytes,
    )
    maintenance.run_with_session(settings, send_archive)


@retried_task
def purge_codes() -> None:
    maintenance.run_with_session(settings, maintenance.purge_codes)
