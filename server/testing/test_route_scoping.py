"""Walks every route, so a new endpoint is covered as soon as its model has a factory."""

import re
from importlib import import_module
from importlib.util import find_spec

import pytest
from django.conf import settings
from django.urls import URLResolver, get_resolver
from factory.django import DjangoModelFactory

from gaugewalk.accounts.models import ScopedModel
from gaugewalk.accounts.scoping import ScopedViewSet
from gaugewalk.common.views import PublicView

PARAMETER_PATTERN = r"<(?:\w+:)?\w+>"


def list_routes(patterns):
    for pattern in patterns:
        if isinstance(pattern, URLResolver):
            yield from list_routes(pattern.url_patterns)
            continue
        view = pattern.callback
        for method in view.cls.http_method_names:
            is_handled = method in view.actions if hasattr(view, "actions") else hasattr(view.cls, method)
            if is_handled and method not in {"head", "options"} and not issubclass(view.cls, PublicView):
                yield pytest.param(method, f"/{pattern.pattern}", view.cls, id=f"{method} /{pattern.pattern}")


def list_subclasses(base_class):
    for subclass in base_class.__subclasses__():
        yield subclass
        yield from list_subclasses(subclass)


def load_factories():
    for app_name in settings.PRODUCT_APPS:
        if find_spec(f"{app_name}.tests.factories"):
            import_module(f"{app_name}.tests.factories")
    return {
        factory._meta.model: factory
        for factory in list_subclasses(DjangoModelFactory)
        if factory._meta.model and issubclass(factory._meta.model, ScopedModel)
    }


FACTORIES = load_factories()
ROUTES = list(list_routes(get_resolver().url_patterns))
DETAIL_ROUTES = [route for route in ROUTES if "<" in route.values[1]]
LIST_ROUTES = [route for route in ROUTES if "<" not in route.values[1] and route.values[0] == "get"]


@pytest.mark.parametrize(("method", "path", "view_class"), ROUTES)
def test_route_requires_a_session(anonymous_client, method, path, view_class):
    url = re.sub(PARAMETER_PATTERN, "00000000-0000-0000-0000-000000000000", path)

    assert getattr(anonymous_client, method)(url).status_code == 401


@pytest.mark.parametrize(("method", "path", "view_class"), DETAIL_ROUTES)
def test_object_of_another_organization_is_not_found(
    create_client, organization, outsider, method, path, view_class
):
    assert issubclass(view_class, ScopedViewSet), "A route with an id must be served by a ScopedViewSet."
    row = FACTORIES[view_class.queryset.model](organization=organization)

    response = getattr(create_client(outsider), method)(re.sub(PARAMETER_PATTERN, str(row.id), path))

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


@pytest.mark.parametrize(("method", "path", "view_class"), LIST_ROUTES)
def test_list_holds_nothing_of_another_organization(
    create_client, organization, outsider, method, path, view_class
):
    row_ids = [str(factory(organization=organization).id) for factory in FACTORIES.values()]

    response = create_client(outsider).get(path)

    assert response.status_code < 500
    body = response.getvalue().decode(errors="replace")
    assert [row_id for row_id in row_ids if row_id in body] == []
