from datetime import timedelta

import pytest
from django.utils import timezone

from dev.push import RecordingPushService
from gaugewalk.common.localization import LocalizedText
from gaugewalk.common.models import EmailDelivery
from gaugewalk.notifications import tasks
from gaugewalk.notifications.models import Notification
from gaugewalk.notifications.services import notify_users
from gaugewalk.notifications.tests.factories import NotificationFactory

TEXT = LocalizedText(en="Hot", ar="ساخن")


def notify_user(user, kind="source", is_urgent=False):
    notify_users(
        users=[user], kind=kind, target_id=None, title=TEXT, body=TEXT, text_values={}, is_urgent=is_urgent
    )
    return Notification.objects.get()


@pytest.fixture
def count_emails_after(time_machine):
    def count_emails_after(seconds):
        time_machine.move_to(timezone.now() + timedelta(seconds=seconds))
        tasks.queue_due_emails()
        return EmailDelivery.objects.count()

    return count_emails_after


def test_email_follows_once_after_30_seconds_without_a_receipt(tech, count_emails_after):
    notify_user(tech)

    assert [count_emails_after(25), count_emails_after(6), count_emails_after(60)] == [0, 1, 1]


def test_receipt_cancels_the_email(create_client, tech, count_emails_after):
    create_client(tech).post(f"/notifications/{notify_user(tech).id}/receipt")

    assert count_emails_after(31) == 0


def test_receipt_does_not_cancel_an_urgent_email(create_client, tech, count_emails_after):
    create_client(tech).post(f"/notifications/{notify_user(tech, is_urgent=True).id}/receipt")

    assert count_emails_after(31) == 1


def test_chat_message_is_never_emailed(tech, count_emails_after):
    notify_user(tech, kind="message")

    assert count_emails_after(31) == 0


def test_notification_is_in_the_recipients_language(tech):
    tech.language = "ar"

    assert notify_user(tech).title == "ساخن"


def test_worker_pushes_a_notification_that_was_stored_but_not_pushed(tech, get_pushes):
    notify_user(tech)

    tasks.push_pending_notifications()
    tasks.push_pending_notifications()

    assert len(get_pushes(tech)) == 1


def test_admin_does_not_see_a_colleagues_notification(create_client, admin, tech):
    notify_user(tech)

    assert create_client(admin).get("/notifications").json()["results"] == []


def test_device_token_is_stored_on_the_session(create_client, tech):
    create_client(tech).post("/push-registration", {"token": "device-token"})

    assert tech.sessions.get().push_token == "device-token"


def test_push_that_fails_does_not_block_the_others(tech, manager, get_pushes, monkeypatch):
    send_push = RecordingPushService.send

    def fail_for_tech(service, user_id, payload):
        if user_id == tech.id:
            raise OSError("The push gateway refused the device token.")
        send_push(service, user_id, payload)

    monkeypatch.setattr(RecordingPushService, "send", fail_for_tech)
    for user in (tech, manager):
        NotificationFactory(organization=user.organization, user=user)

    tasks.push_pending_notifications()

    assert len(get_pushes(manager)) == 1


def test_user_demoted_before_the_email_is_due_gets_none(tech, count_emails_after):
    notify_user(tech, kind="alarm")
    tech.role = "contractor"
    tech.save()

    assert count_emails_after(31) == 0
