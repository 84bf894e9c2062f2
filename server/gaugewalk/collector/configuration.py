"""Loads what the collector needs to know about one source."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from django.db.models import Exists, OuterRef

from gaugewalk.alarms.evaluator import AlarmEvaluator
from gaugewalk.alarms.models import Alarm, AlarmEvent
from gaugewalk.alarms.rules import AlarmRule
from gaugewalk.telemetry.drivers.base import ConnectionSettings, MonitoredTag
from gaugewalk.telemetry.models import DataSource
from gaugewalk.telemetry.samples import Sample
from gaugewalk.telemetry.selectors import get_stored_samples
from gaugewalk.telemetry.services.connections import load_connection_settings, load_monitored_tags


@dataclass(slots=True)
class AlarmState:
    alarm_id: UUID
    tag_id: UUID
    revision: int
    priority: int
    evaluator: AlarmEvaluator


@dataclass(frozen=True)
class SourceConfiguration:
    source: DataSource
    connection_settings: ConnectionSettings
    tags: list[MonitoredTag]
    alarms: list[AlarmState]
    stored_samples: dict[UUID, Sample]


def load_configuration(source_id: UUID) -> SourceConfiguration:
    source = DataSource.objects.get(id=source_id)
    uncleared_events = AlarmEvent.objects.filter(alarm=OuterRef("id"), cleared_at=None)
    alarms = [
        AlarmState(
            alarm.id,
            alarm.tag_id,
            alarm.revision,
            alarm.priority,
            AlarmEvaluator(
                AlarmRule(alarm.condition, alarm.threshold, alarm.deadband),
                timedelta(seconds=alarm.on_delay_seconds),
                is_active=alarm.is_active,
                pending_since=alarm.pending_since,
            ),
        )
        for alarm in Alarm.objects.filter(tag__source=source, enabled=True, archived_at=None).annotate(
            is_active=Exists(uncleared_events)
        )
    ]
    alarm_tag_ids = {alarm.tag_id for alarm in alarms}
    tags = source.tags.filter(archived_at=None)
    monitored_tags = load_monitored_tags(source_id, tags, alarm_tag_ids)
    return SourceConfiguration(
        source, load_connection_settings(source), monitored_tags, alarms, get_stored_samples(tags)
    )
