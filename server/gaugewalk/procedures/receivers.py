from typing import Any

from django.dispatch import receiver

from gaugewalk.procedures.models import Step
from gaugewalk.sites.anchors import rescale_anchors
from gaugewalk.sites.models import Site
from gaugewalk.sites.signals import site_archived, site_rescaled


@receiver(site_rescaled)
def rescale_step_anchors(site: Site, factor: float, **kwargs: Any) -> None:
    rescale_anchors(Step.objects.all(), site, factor)


@receiver(site_archived)
def remove_step_anchors(site: Site, **kwargs: Any) -> None:
    Step.objects.filter(site=site).update(site=None)
