"""Runs the production configuration on loopback, for tests and benchmarks."""

import os
import signal
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import urllib3

from dev.settings import SERVER_DIRECTORY

GUNICORN_CONFIG_PATH = SERVER_DIRECTORY.parent / "deploy" / "gunicorn.conf.py"
START_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class ProductionServer:
    url: str
    process_id: int


def build_environment(database_url: str, storage_directory: Path, secret_key: str) -> dict[str, str]:
    """Return a complete production environment. It inherits no setting, so nothing reaches a real bucket or mailbox."""
    return {
        **{name: value for name, value in os.environ.items() if name in {"PATH", "HOME"} or name.startswith("PG")},
        # As in deploy/systemd/knipsfest-api.service.
        "MALLOC_MMAP_THRESHOLD_": "16777216",
        "MALLOC_TRIM_THRESHOLD_": "33554432",
        "DATABASE_URL": database_url,
        "STORAGE_DIRECTORY": str(storage_directory),
        "SECRET_KEY": secret_key,
        "OPERATOR_NAME": "Example operator",
        "OPERATOR_ADDRESS": "Musterstraße 1, 10115 Berlin",
        "OPERATOR_EMAIL": "operator@knipsfest.example",
        "HOSTING_PROVIDER": "Example provider",
    }


@contextmanager
def run_gunicorn(environment: dict[str, str], worker_count: int, log_path: Path) -> Iterator[ProductionServer]:
    # gunicorn inherits the listening socket, so no other process can take the port in between.
    with socket.create_server(("127.0.0.1", 0), backlog=2048) as listener, log_path.open("ab") as log_file:
        process = subprocess.Popen(
            [sys.executable, "-m", "gunicorn", "--config", GUNICORN_CONFIG_PATH],
            cwd=SERVER_DIRECTORY,
            env={**environment, "BIND": f"fd://{listener.fileno()}", "WEB_CONCURRENCY": str(worker_count)},
            pass_fds=[listener.fileno()],
            stdout=log_file,
            stderr=log_file,
        )
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
    try:
        try:
            urllib3.request("GET", f"{url}/health", timeout=START_TIMEOUT_SECONDS, retries=False)
        except urllib3.exceptions.HTTPError as error:
            raise RuntimeError(f"gunicorn did not start:\n{log_path.read_text()}") from error
        yield ProductionServer(url, process.pid)
    finally:
        process.send_signal(signal.SIGINT)
        process.wait()
