from rest_framework.routers import SimpleRouter


def create_router() -> SimpleRouter:
    """Return a router whose paths have no trailing slash and use Django's path converters."""
    return SimpleRouter(trailing_slash=False, use_regex_path=False)
