"""The dev server's services: the real storage and live updates, with mail and push written to the console."""

from knipsfest.clock import Clock
from knipsfest.config import Settings
from knipsfest.context import Services
from knipsfest.database import parse_database_url
from knipsfest.live_updates import PostgresLiveUpdates
from knipsfest.push import PushMessage
from knipsfest.storage import create_storage


class ConsoleMailSender:
    def send_mail(self, subject: str, body: str) -> None:
        print(f"Mail to the operator: {subject}\n{body}", flush=True)


class ConsolePushSender:
    def send_push(self, message: PushMessage) -> None:
        print(f"Push for event {message.event_id}: {message.title}: {message.body}", flush=True)


def create_dev_services(settings: Settings, clock: Clock) -> Services:
    return Services(
        clock=clock,
        storage=create_storage(settings),
        mail_sender=ConsoleMailSender(),
        push_sender=ConsolePushSender(),
        live_updates=PostgresLiveUpdates(parse_database_url(settings.database_url)),
    )
