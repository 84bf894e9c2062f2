from typing import Any

from django.dispatch import receiver

from gaugewalk.sites.models import Device
from gaugewalk.sites.signals import device_archived
from gaugewalk.telemetry.models import Tag


@receiver(device_archived)
def detach_tags(device: Device, **kwargs: Any) -> None:
    Tag.objects.filter(device=device).update(device=None)
