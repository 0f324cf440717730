"""Stand-ins for the services that `create_app` receives."""

from datetime import timedelta

from knipsfest.mail import MailError
from knipsfest.push import PushError
from knipsfest.storage import DirectoryStorage, StorageError


class FixedClock:
    def __init__(self, instant):
        self.instant = instant

    def now(self):
        return self.instant

    def set_time(self, instant):
        self.instant = instant

    def advance_time(self, **duration):
        self.instant += timedelta(**duration)


class FaultyStorage(DirectoryStorage):
    """The real directory storage, with failures that a test can switch on."""

    def __init__(self, directory):
        super().__init__(directory)
        self.directory = directory
        self.can_delete = True
        self.before_write = lambda key: None

    def list_keys(self):
        return sorted(str(path.relative_to(self.directory)) for path in self.directory.rglob("*") if path.is_file())

    def fail_writes(self, key_suffix):
        def raise_for_suffix(key):
            if key.endswith(key_suffix):
                raise StorageError(f"cannot write {key}")

        self.before_write = raise_for_suffix

    def write_files(self, data_by_key):
        for key, data in data_by_key.items():
            self.before_write(key)
            super().write_files({key: data})

    def delete_files(self, keys):
        self.require_deletion()
        super().delete_files(keys)

    def delete_prefix(self, prefix):
        self.require_deletion()
        super().delete_prefix(prefix)

    def require_deletion(self):
        if not self.can_delete:
            raise StorageError("cannot delete")


class RecordingMailSender:
    def __init__(self):
        self.mails = []
        self.is_reachable = True

    def send_mail(self, subject, body):
        if not self.is_reachable:
            raise MailError("SMTP server is unreachable")
        self.mails.append(f"{subject}\n{body}")


class RecordingPushSender:
    def __init__(self):
        self.messages = []
        self.is_reachable = True
        self.after_send = lambda message: None

    def send_push(self, message):
        if not self.is_reachable:
            raise PushError("push gateway is unreachable")
        self.messages.append(message)
        self.after_send(message)


class RecordingLiveUpdates:
    """Records each message as a tuple of strings, starting with its name and the event id."""

    def __init__(self):
        self.messages = []

    def publish_change(self, event_id, *changes, removed_photo_ids=()):
        self.record_message("event_changed", event_id, *changes, *removed_photo_ids)

    def revoke_access(self, event_id, user_id):
        self.record_message("access_revoked", event_id, user_id)

    def notify_event_deleted(self, event_id, user_ids):
        self.record_message("event_deleted", event_id, *sorted(user_ids))

    def record_message(self, *values):
        self.messages.append(tuple(map(str, values)))
