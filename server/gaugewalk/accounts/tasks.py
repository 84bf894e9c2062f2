from gaugewalk.accounts.services import sessions
from gaugewalk.common.scheduling import periodic_task


@periodic_task(interval_seconds=3600)
def delete_expired_sessions() -> None:
    sessions.delete_expired_sessions()
