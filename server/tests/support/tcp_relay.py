"""A loopback relay in front of the test database, which a test can close or stall."""

import asyncio
from contextlib import suppress

from sqlalchemy import make_url


class TcpRelay:
    def __init__(self, database_url: str) -> None:
        self._target = make_url(database_url)
        self._port = 0
        self._writers: list[asyncio.StreamWriter] = []
        self.is_forwarding = asyncio.Event()

    def get_database_url(self) -> str:
        url = self._target.set(host="127.0.0.1", port=self._port)
        return url.render_as_string(hide_password=False)

    async def start(self) -> None:
        self.is_forwarding.set()
        self._server = await asyncio.start_server(self._relay_connection, "127.0.0.1", self._port)
        self._port = self._server.sockets[0].getsockname()[1]

    async def stop(self) -> None:
        self.is_forwarding.set()
        self._server.close()
        for writer in self._writers:
            writer.close()
        await self._server.wait_closed()

    async def _relay_connection(
        self, client_reader: asyncio.StreamReader, client_writer: asyncio.StreamWriter
    ) -> None:
        self._writers.append(client_writer)
        reader, writer = await asyncio.open_connection(self._target.host, self._target.port or 5432)
        self._writers.append(writer)
        await asyncio.gather(
            self._copy_stream(client_reader, writer), self._copy_stream(reader, client_writer)
        )

    async def _copy_stream(
        self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter
    ) -> None:
        with suppress(ConnectionError):
            while data := await reader.read(65_536):
                await self.is_forwarding.wait()
                writer.write(data)
        writer.close()
