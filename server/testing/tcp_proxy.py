import asyncio

from testing.waiting import get_free_port


class TcpProxy:
    """Forwards a loopback port to another. While `is_forwarding` is false it discards data silently."""

    def __init__(self, target_port):
        self._target_port = target_port
        self.port = get_free_port()
        self.is_forwarding = True
        self._writers = []

    async def start(self):
        self._server = await asyncio.start_server(self._handle_client, "127.0.0.1", self.port)

    async def stop(self):
        self._server.close()

    async def drop_connections(self):
        while self._writers:
            self._writers.pop().close()

    async def _handle_client(self, client_reader, client_writer):
        target_reader, target_writer = await asyncio.open_connection("127.0.0.1", self._target_port)
        self._writers += [client_writer, target_writer]
        await asyncio.gather(
            self._forward_data(client_reader, target_writer),
            self._forward_data(target_reader, client_writer),
            return_exceptions=True,
        )

    async def _forward_data(self, reader, writer):
        try:
            while data := await reader.read(65536):
                if self.is_forwarding:
                    writer.write(data)
        finally:
            writer.close()
