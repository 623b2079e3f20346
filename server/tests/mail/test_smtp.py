"""The default connection: STARTTLS with a verified certificate, then a login."""

import asyncio
import ssl
import subprocess

import pytest
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from sugi.mail.smtp import SmtpMailSender
from sugi.senders import SendError
from tests.support.process import TIMEOUT_SECONDS
from tests.support.smtp import start_smtp_server

PASSWORD = "test-only-password"
CERTIFICATE_COMMAND = (
    "openssl req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=test"
    " -addext subjectAltName=IP:127.0.0.1 -keyout key.pem -out certificate.pem"
)


def check_login(server, session, envelope, mechanism, credentials):
    return AuthResult(success=credentials.password == PASSWORD.encode(), handled=False)


@pytest.fixture
def tls_server(tmp_path, monkeypatch):
    subprocess.run(CERTIFICATE_COMMAND.split(), cwd=tmp_path, check=True)
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "certificate.pem"))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(tmp_path / "certificate.pem", tmp_path / "key.pem")
    with start_smtp_server(
        tls_context=context, require_starttls=True, auth_required=True, authenticator=check_login
    ) as server:
        yield server


def send_mail(server, password):
    login = {"smtp_username": "sugi", "smtp_password": SecretStr(password)}
    settings = server.settings.model_copy(update={"smtp_security": "starttls", **login})
    sender = SmtpMailSender(settings, timeout_seconds=TIMEOUT_SECONDS)
    asyncio.run(sender.send_mail(recipient="owner@example.com", subject="सुगी", text="1"))


def test_a_mail_is_delivered(tls_server):
    send_mail(tls_server, PASSWORD)

    assert [message["Subject"] for message in tls_server.messages] == ["सुगी"]


def test_a_wrong_password_is_a_send_error(tls_server):
    with pytest.raises(SendError, match="535"):
        send_mail(tls_server, "wrong")


def test_an_untrusted_certificate_is_a_send_error(tls_server, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(SendError, match="CERTIFICATE_VERIFY_FAILED"):
        send_mail(tls_server, PASSWORD)
