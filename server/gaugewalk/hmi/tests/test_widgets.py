import pytest
from django.utils import timezone

from gaugewalk.alarms.tests.factories import AlarmEventFactory
from gaugewalk.hmi.models import WidgetKind
from gaugewalk.hmi.services import widgets
from gaugewalk.hmi.tests.factories import WidgetFactory
from gaugewalk.media.tests.factories import MediaFactory


@pytest.mark.parametrize("kind", WidgetKind.values)
def test_kind_alone_creates_a_widget(tech_client, kind):
    response = tech_client.post("/widgets", {"kind": kind})

    assert (response.status_code, response.json()["kind"]) == (201, kind)


def test_omitted_config_fields_come_from_the_tag(tech_client, tag):
    widget = tech_client.post("/widgets", {"kind": "gauge", "tag_id": tag.id, "config": {"max": 120}}).json()

    assert widget["config"].items() >= {"title": tag.name, "unit": "°C", "min": 0, "max": 120}.items()


def test_patch_changes_only_the_given_config_fields(tech_client, organization, hub):
    widget = WidgetFactory(organization=organization, hub=hub, kind="trend")

    response = tech_client.patch(f"/widgets/{widget.id}", {"config": {"duration_hours": 8}})

    assert response.json()["config"] == {**widget.config, "duration_hours": 8}


@pytest.mark.parametrize(
    ("kind", "config", "field"),
    [
        ("dial", {}, "kind"),
        ("gauge", "high", "config"),
        ("gauge", {"min": 10, "max": 10}, "config.max"),
        ("gauge", {"max": "NaN"}, "config.max"),
        ("meter", {"normal_min": 8, "normal_max": 2}, "config.normal_max"),
        ("meter", {"precision": 7}, "config.precision"),
        ("trend", {"duration_hours": 0}, "config.duration_hours"),
        ("model3d", {"asset": "boiler"}, "config.asset"),
        ("model3d", {"asset": "upload"}, "media_id"),
        ("model3d", {"asset": "lamp", "binding": "fill"}, "config.binding"),
        ("link", {"url": "javascript:alert(1)"}, "config.url"),
    ],
)
def test_invalid_config_names_its_field(tech_client, kind, config, field):
    response = tech_client.post("/widgets", {"kind": kind, "config": config})

    assert (response.status_code, response.json()["field"]) == (400, field)


def test_kind_cannot_change(tech_client, organization, hub):
    widget = WidgetFactory(organization=organization, hub=hub)

    assert tech_client.patch(f"/widgets/{widget.id}", {"kind": "link"}).json()["field"] == "kind"


def test_file_must_suit_the_kind(tech_client, tech):
    pdf = MediaFactory(uploaded_by=tech, kind="pdf")

    assert tech_client.post("/widgets", {"kind": "image", "media_id": pdf.id}).json()["field"] == "media_id"


def test_viewer_of_a_hub_can_download_its_files(create_client, organization, tech, trainee, hub):
    image = MediaFactory(uploaded_by=tech)
    WidgetFactory(organization=organization, hub=hub, kind="image", media=image)
    hub.shared_users.add(trainee)
    client = create_client(trainee)

    url = client.get(f"/hubs/{hub.id}").json()["widgets"][0]["media"]["url"]

    assert client.head(url).status_code == 200


def test_widget_carries_its_tags_worst_active_alarm(tech_client, organization, hub, tag):
    widget = WidgetFactory(organization=organization, hub=hub, tag=tag)
    for priority, cleared_at in ((1, timezone.now()), (2, None), (3, None)):
        AlarmEventFactory(
            organization=organization, alarm__tag=tag, alarm__priority=priority, cleared_at=cleared_at
        )

    assert tech_client.get(f"/widgets/{widget.id}").json()["alarm_priority"] == 2


def test_deleted_tag_leaves_the_widget_unbound(tech_client, organization, hub, tag):
    widget = WidgetFactory(organization=organization, hub=hub, tag=tag)
    tag.archived_at = timezone.now()
    tag.save()

    assert tech_client.get(f"/widgets/{widget.id}").json()["tag"] is None


def test_full_hub_refuses_another_widget(tech_client, organization, hub, monkeypatch):
    monkeypatch.setattr(widgets, "MAX_HUB_WIDGET_COUNT", 1)
    WidgetFactory(organization=organization, hub=hub)

    assert tech_client.post("/widgets", {"kind": "gauge", "hub_id": hub.id}).json()["code"] == "hub_full"
