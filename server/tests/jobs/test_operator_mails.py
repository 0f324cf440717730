import pytest

from knipsfest.jobs.operator_mails import RETRY_DELAY


@pytest.fixture(autouse=True)
def report_photo(guest, photo):
    guest.report_photo(photo, "i_am_in_photo")


def test_report_mail_has_the_ids_that_the_commands_take(author, photo, run_jobs, mail_sender):
    run_jobs()

    [mail] = mail_sender.mails
    assert f"remove-photo {photo['id']}" in mail
    assert f"remove-user {author.id}" in mail


def test_report_mail_has_no_link_and_no_name(run_jobs, mail_sender):
    run_jobs()

    [mail] = mail_sender.mails
    assert [text for text in ("/media", "signature", "Anna", "Gustav", "Wedding") if text in mail] == []


def test_mail_is_sent_once_after_an_smtp_outage(clock, run_jobs, mail_sender):
    mail_sender.is_reachable = False
    run_jobs()
    mail_sender.is_reachable = True

    for _ in range(2):
        clock.set_time(clock.now() + RETRY_DELAY)
        run_jobs()

    assert len(mail_sender.mails) == 1


def test_mail_is_sent_even_if_the_event_was_deleted_meanwhile(host, event, run_jobs, mail_sender):
    host.delete(f"/events/{event['id']}")

    run_jobs()

    assert len(mail_sender.mails) == 1
