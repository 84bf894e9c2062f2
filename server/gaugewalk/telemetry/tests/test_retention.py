from datetime import timedelta

import pytest
from django.utils import timezone

from gaugewalk.telemetry.models import Rollup, StoredSample
from gaugewalk.telemetry.partitions import get_partition_sizes
from gaugewalk.telemetry.sample_storage import store_samples
from gaugewalk.telemetry.samples import Sample
from gaugewalk.telemetry.selectors import get_latest_samples_by_id
from gaugewalk.telemetry.tasks import delete_expired_history, update_rollups
from gaugewalk.telemetry.tests.factories import TagFactory


def create_tag(values_by_age_days, **values):
    tag, now = TagFactory(**values), timezone.now()
    store_samples(
        [
            Sample(tag.id, now - timedelta(days=age), value, "good")
            for age, value in values_by_age_days.items()
        ]
    )
    update_rollups()
    return tag


def list_values(tag):
    return list(
        StoredSample.objects.filter(tag_id=tag.id).order_by("ts").values_list("number_value", flat=True)
    )


@pytest.fixture
def tag(organization):
    return create_tag({90: 1.0, 60: 2.0, 29: 3.0}, organization=organization)


@pytest.fixture
def keep_30_days(create_client, admin):
    create_client(admin).patch("/history-storage", {"retention_days": 30})


def test_nothing_is_deleted_by_default(tag):
    delete_expired_history()

    assert list_values(tag) == [1, 2, 3]


def test_retention_deletes_old_samples_and_keeps_the_value_at_the_cutoff(tag, keep_30_days):
    delete_expired_history()

    assert list_values(tag) == [2, 3]
    assert not Rollup.objects.filter(ts__lt=timezone.now() - timedelta(days=37)).exists()


def test_retention_frees_whole_partitions(tag, keep_30_days):
    partition_names = set(get_partition_sizes())

    delete_expired_history()

    assert partition_names - set(get_partition_sizes())


def test_steady_tag_keeps_its_value(organization, keep_30_days):
    tag = create_tag({90: 7.0}, organization=organization)

    delete_expired_history()

    assert get_latest_samples_by_id([tag.id])[tag.id].value == 7


def test_retention_deletes_nothing_of_another_organization(tag, keep_30_days):
    other_tag = create_tag({90: 1.0, 60: 2.0})

    delete_expired_history()

    assert (list_values(tag), list_values(other_tag)) == ([2, 3], [1, 2])


def test_storage_usage_counts_only_the_organizations_samples(create_client, admin):
    create_tag({20: 1.0, 2: 2.0}, organization=admin.organization)
    create_tag({2: 1.0, 1: 2.0})

    usage = create_client(admin).get("/history-storage").json()

    assert (usage["sample_count"], usage["size_bytes"]) == (2, sum(get_partition_sizes().values()) / 2)
    assert usage["growth_bytes_per_day"] == pytest.approx(usage["size_bytes"] / 4, rel=0.01)


def test_manager_may_not_set_retention(create_client, manager):
    assert create_client(manager).patch("/history-storage", {"retention_days": 30}).status_code == 403
