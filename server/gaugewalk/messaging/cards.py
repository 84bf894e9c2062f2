"""The alarms, devices and work orders that messages share. A card is built anew for each reader."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from uuid import UUID

from gaugewalk.accounts.models import User
from gaugewalk.alarms.models import AlarmEvent
from gaugewalk.messaging.models import CardKind, Message
from gaugewalk.sites.models import Device
from gaugewalk.work_orders.models import WorkOrder


@dataclass(frozen=True)
class Card:
    """Only `kind` is set if the reader may not see the object."""

    kind: str
    id: UUID | None = None
    title: str | None = None
    subtitle: str | None = None
    state: str | None = None
    priority: int | None = None


def load_cards(reader: User, kind: str, target_ids: list[UUID]) -> Iterator[Card]:
    """Yield a card for each of `target_ids` that `reader` may see."""
    if kind == CardKind.ALARM_EVENT:
        events = AlarmEvent.objects.visible_to(reader).select_related("alarm", "tag__device")
        for event in events.filter(id__in=target_ids):
            subject = event.tag.device or event.tag
            yield Card(kind, event.id, event.alarm.name, subject.name, event.state, event.priority)
    elif kind == CardKind.DEVICE:
        for device in Device.objects.visible_to(reader).select_related("site").filter(id__in=target_ids):
            yield Card(kind, device.id, device.name, device.site.name if device.site else None)
    else:
        work_orders = WorkOrder.objects.visible_to(reader).select_related("procedure_version")
        for work_order in work_orders.filter(id__in=target_ids):
            yield Card(kind, work_order.id, work_order.title, work_order.reference, work_order.state)


def load_message_cards(reader: User, messages: Iterable[Message]) -> dict[UUID, Card]:
    """Map the id of each message that shares an object to `reader`'s card, with one query a kind."""
    targets = {message.id: (message.card_kind, message.card_target_id) for message in messages}
    cards: dict[tuple[str, UUID | None], Card] = {}
    for kind in CardKind:
        target_ids = [
            target_id for target_kind, target_id in targets.values() if target_kind == kind and target_id
        ]
        if target_ids:
            cards |= {(card.kind, card.id): card for card in load_cards(reader, kind, target_ids)}
    return {
        message_id: cards.get((kind, target_id), Card(kind))
        for message_id, (kind, target_id) in targets.items()
        if kind
    }
