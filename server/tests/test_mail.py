"""Mail against a real SMTP server on loopback."""

import socket
import ssl
import subprocess
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from pydantic import ValidationError

from knipsfest.mail import MailError, MailSettings, create_mail_sender
from knipsfest.moderation.models import Report
from tests.support.api import PURGE_AT

ADDRESSES = {"mail_sender": "server@knipsfest.example", "mail_recipient": "operator@knipsfest.example"}


class SmtpServer:
    """Has its port from the start, so that a sender can be configured while the server is down."""

    def __init__(self):
        with socket.create_server(("127.0.0.1", 0)) as probe:
            self.port = probe.getsockname()[1]
        self.mails = []
        self.controller = None

    def start_server(self, **options):
        self.controller = Controller(self, hostname="127.0.0.1", port=self.port, **options)
        self.controller.start()

    def create_sender(self, **settings):
        return create_mail_sender(MailSettings(mail_server="127.0.0.1", mail_port=self.port, **ADDRESSES, **settings))

    async def handle_DATA(self, server, session, envelope):
        self.mails.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def smtp_server():
    server = SmtpServer()
    yield server
    if server.controller:
        server.controller.stop()


@pytest.fixture
def mail_sender(smtp_server):
    return smtp_server.create_sender(mail_security="none")


@pytest.fixture
def app_context(app):
    with app.app_context():
        yield


@pytest.fixture
def tls_context(tmp_path):
    """A server context whose self-signed certificate is in `tmp_path / "certificate.pem"`."""
    command = "openssl req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out certificate.pem -subj /CN=test"
    subprocess.run(
        [*command.split(), "-addext", "subjectAltName=IP:127.0.0.1"], cwd=tmp_path, check=True, capture_output=True
    )
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(tmp_path / "certificate.pem", tmp_path / "key.pem")
    return context


def test_operator_receives_subject_and_body(app_context, smtp_server, mail_sender):
    smtp_server.start_server()

    mail_sender.send_mail("Grüße 🎉", "<b>Größe</b>")

    [mail] = smtp_server.mails
    assert (mail["To"], mail["Subject"]) == ("operator@knipsfest.example", "Grüße 🎉")
    assert (mail.get_content_type(), mail.get_content().strip()) == ("text/plain", "<b>Größe</b>")


def test_line_break_in_the_subject_adds_no_header(app_context, smtp_server, mail_sender):
    smtp_server.start_server()

    mail_sender.send_mail("Report\r\nCc: other@knipsfest.example", "body")

    assert smtp_server.mails[0]["Cc"] is None


def test_sender_logs_in_over_starttls(app_context, smtp_server, tls_context, tmp_path, monkeypatch):
    def check_login(server, session, envelope, mechanism, login):
        return AuthResult(success=tuple(login) == (b"user", b"password"))

    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "certificate.pem"))
    smtp_server.start_server(tls_context=tls_context, auth_required=True, authenticator=check_login)

    smtp_server.create_sender(mail_username="user", mail_password="password").send_mail("Subject", "body")

    assert len(smtp_server.mails) == 1


@pytest.mark.parametrize(("security", "server_option"), [("starttls", "tls_context"), ("tls", "ssl_context")])
def test_untrusted_certificate_is_refused(app_context, smtp_server, tls_context, security, server_option):
    smtp_server.start_server(**{server_option: tls_context})

    with pytest.raises(MailError, match="CERTIFICATE_VERIFY_FAILED"):
        smtp_server.create_sender(mail_security=security).send_mail("Subject", "body")


def test_report_is_stored_while_smtp_is_down(guest, photo, run_jobs, count_rows):
    guest.report_photo(photo)

    run_jobs()

    assert count_rows(Report) == 1


def test_report_is_mailed_once_when_smtp_is_back(clock, smtp_server, guest, photo, run_jobs):
    guest.report_photo(photo)
    run_jobs()

    smtp_server.start_server()
    for _ in range(2):
        clock.advance_time(minutes=1)
        run_jobs()

    assert [photo["id"] in mail.get_content() for mail in smtp_server.mails] == [True]


def test_purge_that_keeps_failing_is_mailed_once(clock, smtp_server, storage, event, photo, run_jobs):
    smtp_server.start_server()
    storage.can_delete = False
    clock.set_time(PURGE_AT)

    for _ in range(12):
        run_jobs()
        clock.advance_time(minutes=1)

    assert [event["id"] in mail["Subject"] for mail in smtp_server.mails] == [True]


def test_without_a_server_the_mail_is_logged(caplog):
    create_mail_sender(MailSettings(mail_server=None)).send_mail("Photo was reported", "body")

    assert "Photo was reported" in caplog.text


def test_server_requires_both_addresses():
    with pytest.raises(ValidationError, match="MAIL_SENDER and MAIL_RECIPIENT"):
        MailSettings(mail_server="127.0.0.1")
