from datetime import timedelta
from typing import Any
from uuid import uuid4

from django.utils import timezone

from dev.demo.procedures import store_gauge_picture
from dev.demo.sites import get_demo_site
from dev.demo.team import get_demo_user
from gaugewalk.accounts.audit import record_audit_entry
from gaugewalk.accounts.models import AuditAction, Group, Organization, User
from gaugewalk.accounts.roles import Role
from gaugewalk.messaging.cards import Card
from gaugewalk.messaging.models import CardKind, Conversation, Message
from gaugewalk.messaging.services.conversations import open_conversation
from gaugewalk.messaging.services.reading import mark_conversation_read
from gaugewalk.messaging.services.sending import Location, send_message
from gaugewalk.notifications.models import Notification, NotificationKind
from gaugewalk.sites.models import Device


def seed_messages(organization: Organization) -> None:
    admin, manager, tech, trainee, contractor = (get_demo_user(role) for role in Role)
    site = get_demo_site(organization)
    seal_card = Card(CardKind.WORK_ORDER, contractor.work_orders.get().id)

    everyone = open_conversation(actor=admin, is_organization_wide=True)
    _send(everyone, admin, 2900, "Fire drill on Thursday at 10:00. The muster point is the north gate.")
    _send(everyone, manager, 2850, "Lena starts with us this week. Take her along on your rounds.")
    _send(everyone, trainee, 2840, "Thanks, glad to be here.")

    with_contractor = open_conversation(actor=manager, members=[contractor])
    _send(with_contractor, manager, 1500, "Your permit is at the gatehouse.", card=seal_card)
    _send(with_contractor, contractor, 1440, "Got it. I will bring the 45 mm puller.")

    with_admin = open_conversation(actor=tech, members=[admin])
    boiler_card = Card(CardKind.DEVICE, Device.objects.get(organization=organization, name="Boiler B-1").id)
    _send(with_admin, tech, 190, "The sight glass is cloudy again. Can we order one?", card=boiler_card)

    night_shift = open_conversation(actor=tech, group=Group.objects.get(organization=organization))
    _send(night_shift, admin, 1480, "Handover: P-102 is on duty, P-101 is standing by until its check.")
    _send(
        night_shift,
        tech,
        38,
        "Small leak under the P-101 seal, and the outlet pressure is up. Tray is in place.",
        media=[store_gauge_picture(tech)],
        location=Location(site, x=17, y=21.8, custom=True),
    )
    _send(night_shift, manager, 34, "On my way with the seal kit.", location=Location(site, x=13, y=10.5))
    _send(night_shift, manager, 31, "", card=seal_card)

    notifications = Notification.objects.filter(organization=organization, kind=NotificationKind.MESSAGE)
    notifications.update(pushed_at=timezone.now(), received_at=timezone.now())
    for user in (admin, manager, tech, trainee, contractor):
        record_audit_entry(actor=user, action=AuditAction.JOINED, target=user, after={"role": user.role})


def _send(conversation: Conversation, sender: User, age_minutes: int, text: str, **content: Any) -> None:
    message = send_message(id=uuid4(), sender=sender, conversation=conversation, text=text, **content)
    mark_conversation_read(user=sender, conversation=conversation, sequence=message.sequence)
    sent_at = timezone.now() - timedelta(minutes=age_minutes)
    Message.objects.filter(id=message.id).update(created_at=sent_at)
    Conversation.objects.filter(id=conversation.id).update(last_activity_at=sent_at)
    Notification.objects.filter(target_id=conversation.id).update(created_at=sent_at)
