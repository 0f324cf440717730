"""Mail to the operator. The server stores no guest's address, so there is no other recipient."""

import logging
import smtplib
import ssl
from typing import Literal, Protocol, Self

from flask import current_app
from flask_mail import Connection, Mail, Message
from pydantic import SecretStr, model_validator
from pydantic_settings import BaseSettings

SMTP_TIMEOUT_SECONDS = 20

logger = logging.getLogger(__name__)


class MailSettings(BaseSettings):
    mail_server: str | None = None
    mail_port: int = 587
    mail_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_username: str | None = None
    mail_password: SecretStr = SecretStr("")
    mail_sender: str = ""
    mail_recipient: str = ""

    @model_validator(mode="after")
    def require_addresses(self) -> Self:
        if self.mail_server is not None and not (self.mail_sender and self.mail_recipient):
            raise ValueError("MAIL_SERVER requires MAIL_SENDER and MAIL_RECIPIENT")
        return self


class MailError(Exception):
    """The mail was not accepted; the caller sends it again later."""


class MailSender(Protocol):
    def send_mail(self, subject: str, body: str) -> None:
        """Send a plain-text mail to the operator, or raise `MailError`. Needs an application context."""


class SmtpMailSender:
    def __init__(self, settings: MailSettings) -> None:
        self._settings = settings

    def send_mail(self, subject: str, body: str) -> None:
        message = Message(
            subject=" ".join(subject.split()),
            body=body,
            sender=self._settings.mail_sender,
            recipients=[self._settings.mail_recipient],
        )
        try:
            with _VerifiedConnection(Mail(current_app), self._settings) as connection:
                connection.send(message)
        except OSError as error:
            raise MailError(f"cannot send mail through {self._settings.mail_server}: {error}") from error


class LogMailSender:
    """Writes the mail to the log, for a deployment without an SMTP server."""

    def send_mail(self, subject: str, body: str) -> None:
        logger.warning("MAIL_SERVER is not set; mail to the operator: %s\n%s", subject, body)


def create_mail_sender(settings: MailSettings) -> MailSender:
    return LogMailSender() if settings.mail_server is None else SmtpMailSender(settings)


class _VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and accepts any TLS certificate."""

    def __init__(self, mail: Mail, settings: MailSettings) -> None:
        super().__init__(mail)
        self._settings = settings

    def configure_host(self) -> smtplib.SMTP:
        settings = self._settings
        address = (settings.mail_server or "", settings.mail_port)
        host: smtplib.SMTP
        if settings.mail_security == "tls":
            host = smtplib.SMTP_SSL(*address, timeout=SMTP_TIMEOUT_SECONDS, context=ssl.create_default_context())
        else:
            host = smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
        if settings.mail_security == "starttls":
            host.starttls(context=ssl.create_default_context())
        if settings.mail_username is not None:
            host.login(settings.mail_username, settings.mail_password.get_secret_value())
        return host
