from datetime import timedelta

from django.utils import timezone

from gaugewalk.notifications import tasks
from gaugewalk.notifications.models import Notification
from gaugewalk.notifications.tests.factories import NotificationFactory


def create_notification(user, **values):
    return NotificationFactory(organization=user.organization, user=user, **values)


def get_unread_count(client):
    return client.get("/home").json()["unread_notification_count"]


def test_reading_one_notification_leaves_the_others_unread(create_client, tech):
    client, notification = create_client(tech), create_notification(tech)
    create_notification(tech)

    client.post(f"/notifications/{notification.id}/read")

    assert get_unread_count(client) == 1


def test_read_all_affects_only_the_requesting_user(create_client, tech, manager):
    for user in (tech, tech, manager):
        create_notification(user)

    create_client(tech).post("/notifications/read")

    assert [get_unread_count(create_client(user)) for user in (tech, manager)] == [0, 1]


def test_reading_cancels_only_a_non_urgent_email(create_client, tech):
    for is_urgent in (False, True):
        create_notification(tech, is_urgent=is_urgent, email_due_at=timezone.now())

    create_client(tech).post("/notifications/read")

    assert [row.is_urgent for row in Notification.objects.exclude(email_due_at=None)] == [True]


def test_user_made_contractor_loses_plant_notifications(create_client, contractor):
    for kind in ("alarm", "source", "work_order"):
        create_notification(contractor, kind=kind)

    notifications = create_client(contractor).get("/notifications").json()["results"]

    assert [notification["kind"] for notification in notifications] == ["work_order"]


def test_notifications_are_kept_for_90_days(tech):
    create_notification(tech, created_at=timezone.now() - timedelta(days=91))
    recent = create_notification(tech, created_at=timezone.now() - timedelta(days=89))

    tasks.delete_expired_notifications()

    assert list(Notification.objects.all()) == [recent]
