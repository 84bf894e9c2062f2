import asyncio

from asgiref.sync import async_to_sync

from gaugewalk.common.threads import run_in_database_thread


def test_task_stops_when_cancelled_during_a_nested_async_call(transactional_db):
    async def cancel_during_call():
        has_started = asyncio.Event()

        async def publish():
            has_started.set()
            await asyncio.sleep(0.05)

        def publish_robustly():
            try:
                async_to_sync(publish)()
            except BaseException:
                return

        task = asyncio.create_task(run_in_database_thread(publish_robustly))
        await has_started.wait()
        task.cancel()
        await asyncio.sleep(0.2)
        return task.cancelled()

    assert asyncio.run(cancel_during_call())
