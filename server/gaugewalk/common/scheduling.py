from collections.abc import Callable

from celery import current_app, shared_task


def periodic_task(*, interval_seconds: float) -> Callable[[Callable[[], None]], Callable[[], None]]:
    """Register the decorated function as a Celery task that beat runs every `interval_seconds`.

    A periodic task reads its deadlines from rows, so a run that is skipped or repeated is harmless.
    """

    def register_task(function: Callable[[], None]) -> Callable[[], None]:
        task = shared_task(function)
        current_app.conf.beat_schedule[task.name] = {
            "task": task.name,
            "schedule": interval_seconds,
            "options": {"expires": max(interval_seconds, 60)},
        }
        return task

    return register_task
