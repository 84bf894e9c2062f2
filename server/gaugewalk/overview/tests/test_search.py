import pytest

from gaugewalk.sites.tests.factories import DeviceFactory, SiteFactory
from gaugewalk.telemetry.tests.factories import TagFactory


@pytest.fixture(autouse=True)
def plant(organization):
    site = SiteFactory(organization=organization)
    pump = DeviceFactory(organization=organization, name="P-101", site=site, x=17, y=24)
    TagFactory(organization=organization, name="Bearing temperature", device=pump)
    TagFactory(organization=organization, name="Tank level")
    for name in ("P-102", "Kühlturm 2", "مِضخّة ٧"):
        DeviceFactory(organization=organization, name=name)


@pytest.fixture
def search(create_client, tech):
    return lambda query, user=tech: create_client(user).get("/search", {"q": query}).json()


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("p101", ["P-101", "Bearing temperature"]),
        ("P 101", ["P-101", "Bearing temperature"]),
        ("p–101", ["P-101", "Bearing temperature"]),
        ("temp p101", ["Bearing temperature"]),
        ("TANK_LEVEL", ["Tank level"]),
        ("kuhlturm", ["Kühlturm 2"]),
        ("مضخة 7", ["مِضخّة ٧"]),
        ("", []),
        ("%", []),
        ("a\\[*b+", []),
    ],
)
def test_query_matches_whatever_the_case_and_separators(search, query, expected_names):
    body = search(query)

    assert ([result["name"] for result in body["results"]], body["is_approximate"]) == (expected_names, False)


@pytest.mark.parametrize("query", ["baering", "bering", "bearring", "bearung", "beairng", "temprature p101"])
def test_one_typo_is_forgiven_and_flagged(search, query):
    body = search(query)

    assert [result["name"] for result in body["results"]] == ["Bearing temperature"]
    assert body["is_approximate"]


def test_tag_has_the_position_of_its_device(search):
    (result,) = search("bearing")["results"]

    assert (result["kind"], result["device_name"], result["x"], result["y"]) == ("tag", "P-101", 17, 24)


def test_contractor_and_outsider_find_nothing(search, contractor, outsider):
    assert search("p101", contractor)["results"] == search("p101", outsider)["results"] == []
