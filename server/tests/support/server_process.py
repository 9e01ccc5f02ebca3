"""Runs an ASGI application under uvicorn, on a free loopback port."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from typing import IO

import httpx

from tests.support.database import SERVER_DIRECTORY

STARTUP_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class ServerProcess:
    origin: str
    pid: int


@contextmanager
def run_uvicorn(
    arguments: Sequence[str], environment: dict[str, str], log_file: IO[bytes]
) -> Iterator[ServerProcess]:
    with socket.create_server(("127.0.0.1", 0)) as free_socket:
        port = free_socket.getsockname()[1]
    with subprocess.Popen(
        [sys.executable, "-m", "uvicorn", *arguments, "--port", str(port)],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, **environment},
        stdout=log_file,
        stderr=log_file,
    ) as process:
        try:
            origin = f"http://127.0.0.1:{port}"
            wait_until_listening(process, origin)
            yield ServerProcess(origin, process.pid)
        finally:
            process.terminate()


def wait_until_listening(process: subprocess.Popen[bytes], origin: str) -> None:
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    with httpx.Client(base_url=origin) as client:
        while process.poll() is None and time.monotonic() < deadline:
            try:
                client.get("/health")
            except httpx.TransportError:
                time.sleep(0.1)
            else:
                return
    raise RuntimeError(f"uvicorn did not start at {origin} (exit code {process.returncode})")
