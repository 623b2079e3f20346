import asyncio
import os

import pytest

from sugi.senders import SendError
from sugi.sms.gammu import INJECT_PROGRAM, MONITOR_PROGRAM, GammuSmsSender
from tests.support.production import FakeGammu


@pytest.mark.parametrize(
    ("program", "script", "message"),
    [
        (MONITOR_PROGRAM, "echo 'IMEI: '", "has not connected to a modem"),
        (MONITOR_PROGRAM, "exit 255", "gammu-smsd-monitor exited with status 255"),
        (INJECT_PROGRAM, "cat; exit 1", "^gammu-smsd-inject exited with status 1.$"),
    ],
)
def test_a_failure_names_its_cause(tmp_path, monkeypatch, program, script, message):
    gammu = FakeGammu(tmp_path)
    gammu.write_program(program, script)
    monkeypatch.setenv("PATH", str(tmp_path), prepend=os.pathsep)

    with pytest.raises(SendError, match=message):
        asyncio.run(GammuSmsSender(gammu.config_path).send_sms(phone="+919000000001", text="1"))
