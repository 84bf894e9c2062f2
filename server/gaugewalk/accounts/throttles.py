import hashlib
from collections.abc import Iterator
from contextlib import contextmanager

from django.db import transaction
from rest_framework.exceptions import Throttled
from rest_framework.request import Request
from rest_framework.throttling import SimpleRateThrottle
from rest_framework.views import APIView

from gaugewalk.common.errors import ApiError

THROTTLE_WINDOW_SECONDS = 300
ACCOUNT_FAILURE_LIMIT = 5
ADDRESS_FAILURE_LIMIT = 100


class AttemptThrottle(SimpleRateThrottle):
    """A DRF throttle whose caller decides which attempts count."""

    def __init__(self, key: str, limit: int) -> None:
        self.key = f"throttle:{hashlib.sha256(key.encode()).hexdigest()}"
        self.rate = f"{limit}/{THROTTLE_WINDOW_SECONDS}s"
        self.num_requests = limit
        self.duration = THROTTLE_WINDOW_SECONDS

    def get_cache_key(self, request: Request, view: APIView) -> str | None:
        return self.key

    def throttle_success(self) -> bool:
        return True

    def check_limit(self, request: Request, view: APIView) -> None:
        if not self.allow_request(request, view):
            raise Throttled(self.wait())

    def record_attempt(self) -> None:
        """Add an attempt to the history that `check_limit` last loaded."""
        super().throttle_success()


@contextmanager
def throttle_failures(view: APIView, *, email: str | None = None) -> Iterator[None]:
    """Refuse with 429 after repeated failures of the block, counted per address and per `email`.

    Successes are not counted, so a whole shift can sign in from behind one address.
    """
    request = view.request
    throttles = [AttemptThrottle(f"address:{request.META['REMOTE_ADDR']}", ADDRESS_FAILURE_LIMIT)]
    if email is not None:
        throttles.append(AttemptThrottle(f"{request.path}:{email}", ACCOUNT_FAILURE_LIMIT))

    def check_limits() -> None:
        for throttle in throttles:
            throttle.check_limit(request, view)

    # Parallel attempts all pass the first check, so each outcome is withheld until a second one passes.
    check_limits()
    try:
        with transaction.atomic():
            yield
            check_limits()
    except ApiError:
        check_limits()
        for throttle in throttles:
            throttle.record_attempt()
        raise
