from django.db import transaction

from dev.demo.alarms import seed_alarms
from dev.demo.billing import seed_billing
from dev.demo.hmi import seed_hmi
from dev.demo.messages import seed_messages
from dev.demo.plant_data import seed_plant_data
from dev.demo.sites import seed_sites
from dev.demo.team import DEMO_ORGANIZATION_NAME, seed_team
from dev.demo.triggers import seed_triggers
from dev.demo.work_orders import seed_work_orders
from gaugewalk.accounts.models import Organization


@transaction.atomic
def seed_demo_plant() -> None:
    if Organization.objects.filter(name=DEMO_ORGANIZATION_NAME).exists():
        return
    organization = seed_team()
    seed_plant_data(organization)
    seed_sites(organization)
    seed_alarms(organization)
    seed_work_orders(organization)
    seed_triggers(organization)
    seed_billing(organization)
    seed_messages(organization)
    seed_hmi(organization)
