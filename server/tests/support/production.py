"""The production entry's environment, with shell scripts in place of Gammu's two programs."""

import os
import secrets
from pathlib import Path

from sugi.sms.gammu import INJECT_PROGRAM, MONITOR_PROGRAM


class FakeGammu:
    def __init__(self, directory: Path) -> None:
        self.directory = directory
        self.config_path = directory / "smsdrc"
        self.config_path.touch()
        self.write_program(MONITOR_PROGRAM, "echo 'IMEI: 999999999999999'")
        self.write_program(INJECT_PROGRAM, 'cat > "$(dirname "$0")/$4.sms"')

    def write_program(self, name: str, script: str) -> None:
        path = self.directory / name
        path.write_text(f"#!/bin/sh\n{script}\n")
        path.chmod(0o755)

    @property
    def last_text_by_phone(self) -> dict[str, str]:
        return {path.stem: path.read_text("utf-8") for path in self.directory.glob("*.sms")}


def build_production_environment(database_url: str, gammu: FakeGammu) -> dict[str, str]:
    return {
        "DATABASE_URL": database_url,
        "TOKEN_SECRET": secrets.token_hex(32),
        "STORAGE_DIRECTORY": str(gammu.directory),
        "GAMMU_CONFIG_PATH": str(gammu.config_path),
        "SMTP_HOST": "127.0.0.1",
        "MAIL_FROM": "sugi@example.com",
        "PATH": f"{gammu.directory}{os.pathsep}{os.environ['PATH']}",
    }
