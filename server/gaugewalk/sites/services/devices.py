from django.db import transaction
from django.utils import timezone

from gaugewalk.sites.events import emit_site_change
from gaugewalk.sites.models import Device
from gaugewalk.sites.signals import device_archived


@transaction.atomic
def archive_device(*, device: Device) -> None:
    device.archived_at = timezone.now()
    device.save(update_fields=["archived_at"])
    device.markers.update(device=None)
    device_archived.send(sender=Device, device=device)
    emit_site_change(device.organization_id)
