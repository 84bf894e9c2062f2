from celery import shared_task
from django.utils import timezone

from gaugewalk.common.scheduling import periodic_task
from gaugewalk.sites.models import POSITION_LIFETIME, UserPosition
from gaugewalk.sites.services import floors


@shared_task
def build_floors_now() -> None:
    floors.build_due_floors()


@periodic_task(interval_seconds=30)
def build_due_floors() -> None:
    """Pick up builds whose task was lost or whose worker died."""
    floors.build_due_floors()


@periodic_task(interval_seconds=300)
def delete_expired_positions() -> None:
    UserPosition.objects.filter(recorded_at__lte=timezone.now() - POSITION_LIFETIME).delete()
