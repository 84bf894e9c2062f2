import asyncio
from collections.abc import Callable
from typing import ParamSpec, TypeVar

from channels.db import DatabaseSyncToAsync

ParametersT = ParamSpec("ParametersT")
ResultT = TypeVar("ResultT")


async def run_in_database_thread(
    function: Callable[ParametersT, ResultT], *args: ParametersT.args, **kwargs: ParametersT.kwargs
) -> ResultT:
    """Call ORM code from the event loop. Calls run in parallel, each on a pooled connection."""
    call = DatabaseSyncToAsync(function, thread_sensitive=False)(*args, **kwargs)
    # Unshielded, asgiref passes a cancellation to the function's bus publication and then swallows it.
    result: ResultT = await asyncio.shield(call)
    return result
