import asyncio
import json
from collections.abc import Mapping
from pathlib import Path


class NodeProcess:
    """A Node script that takes its options as JSON, prints `ready`, and exits when its input closes."""

    def __init__(self, script_path: Path, options: Mapping[str, object]) -> None:
        self._arguments = (str(script_path), json.dumps(options))

    async def start(self) -> None:
        pipe = asyncio.subprocess.PIPE
        self._process = await asyncio.create_subprocess_exec(
            "node", *self._arguments, stdin=pipe, stdout=pipe
        )
        assert self._process.stdin is not None
        assert self._process.stdout is not None
        self._input, self._output = self._process.stdin, self._process.stdout
        await self._output.readuntil(b"ready\n")

    async def stop(self) -> None:
        self._input.close()
        await self._process.wait()

    async def send_command(self, *command: object) -> object:
        """Write `command` as a line of JSON, and return the JSON of the next line that starts with `=`."""
        self._input.write(json.dumps(command).encode() + b"\n")
        while not (line := await self._output.readuntil()).startswith(b"="):
            continue
        return json.loads(line[1:])
