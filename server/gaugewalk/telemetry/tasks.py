from gaugewalk.common.scheduling import periodic_task
from gaugewalk.telemetry import rollups
from gaugewalk.telemetry.services import leases, retention


@periodic_task(interval_seconds=5)
def report_uncollected_sources() -> None:
    leases.report_uncollected_sources()


@periodic_task(interval_seconds=30)
def update_rollups() -> None:
    rollups.update_rollups()


@periodic_task(interval_seconds=3600)
def delete_expired_history() -> None:
    retention.delete_expired_history()
