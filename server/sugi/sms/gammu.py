"""The production SmsSender: the operator's modem, through the Gammu SMS daemon."""

import asyncio
import os
import re
import shutil
import subprocess
from pathlib import Path

from sugi.senders import SendError

INJECT_PROGRAM = "gammu-smsd-inject"
MONITOR_PROGRAM = "gammu-smsd-monitor"
# Both programs must end within the app's request timeout of 15 seconds.
PROGRAM_TIMEOUT_SECONDS = 5


def list_missing_programs() -> list[str]:
    return [name for name in (INJECT_PROGRAM, MONITOR_PROGRAM) if shutil.which(name) is None]


class GammuSmsSender:
    def __init__(self, config_path: Path) -> None:
        self._config_path = config_path

    async def send_sms(self, *, phone: str, text: str) -> None:
        """Queue the message in the daemon's outbox. `text` must fit one SMS: 70 characters."""
        await asyncio.to_thread(self._check_modem)
        # The text goes through stdin, because other users can read a process's arguments.
        arguments = ["TEXT", phone, "-unicode"]
        await asyncio.to_thread(self._run_program, INJECT_PROGRAM, arguments, text)

    def _check_modem(self) -> None:
        """Injection also succeeds without a daemon or a modem, but no SMS is then sent."""
        status = self._run_program(MONITOR_PROGRAM, ["--loops", "1", "--delay", "0"])
        if not re.search(r"^IMEI: \S", status, re.MULTILINE):
            raise SendError("gammu-smsd is running but has not connected to a modem.")

    def _run_program(self, program: str, arguments: list[str], stdin_text: str = "") -> str:
        """Return the program's output. Errors omit it, because it can hold the phone number."""
        try:
            return subprocess.run(
                [program, "--config", self._config_path, *arguments],
                input=stdin_text,
                env=os.environ | {"LC_ALL": "C.UTF-8"},
                encoding="utf-8",
                capture_output=True,
                check=True,
                timeout=PROGRAM_TIMEOUT_SECONDS,
            ).stdout
        except subprocess.CalledProcessError as error:
            raise SendError(f"{program} exited with status {error.returncode}.") from None
        except subprocess.TimeoutExpired:
            raise SendError(f"{program} timed out after {PROGRAM_TIMEOUT_SECONDS} s.") from None
        except OSError as error:
            raise SendError(f"{program} did not start: {error.strerror}") from None
