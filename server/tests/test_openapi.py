from sugi.openapi import render_openapi
from tests.support.process import SERVER_DIRECTORY


def test_the_committed_file_is_current():
    assert (SERVER_DIRECTORY / "openapi.json").read_text() == render_openapi() + "\n"
