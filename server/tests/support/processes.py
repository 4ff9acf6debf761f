"""Real server processes and a real SMTP server, all on loopback."""

import email
import email.policy
import os
import queue
import socket
import subprocess
import sys
import threading
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass

import httpx2
from aiosmtpd.controller import Controller

from dev.databases import SERVER_DIRECTORY

REQUEST_TIMEOUT_SECONDS = 90


@dataclass
class ServerProcess:
    process: subprocess.Popen
    port: int
    http_client: httpx2.Client


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def build_environment(settings, **overrides):
    return {
        **os.environ,
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "SMTP_HOST": settings.smtp_host,
        "SMTP_PORT": str(settings.smtp_port),
        "SMTP_SECURITY": settings.smtp_security,
        "REDIS_URL": settings.redis_url,
        "UPLOAD_DIRECTORY": str(settings.upload_directory),
        **overrides,
    }


@contextmanager
def run_server_process(settings, app="tests.support.process_app:app", output=None, **environment):
    """The socket listens before the process starts, so a first request waits for the start-up."""
    with socket.create_server(("127.0.0.1", 0), backlog=256) as listener:
        port = listener.getsockname()[1]
        process = subprocess.Popen(
            [sys.executable, "-m", "uvicorn", app, "--fd", str(listener.fileno())],
            cwd=SERVER_DIRECTORY,
            env=build_environment(settings, **environment),
            pass_fds=[listener.fileno()],
            stdout=output,
            stderr=output,
        )
    base_url = f"http://127.0.0.1:{port}"
    try:
        with httpx2.Client(base_url=base_url, timeout=REQUEST_TIMEOUT_SECONDS) as http_client:
            http_client.get("/health")
            yield ServerProcess(process, port, http_client)
    finally:
        process.kill()
        process.wait()


def run_simultaneously(functions):
    """Call each function on its own thread, released together, and return the results."""
    barrier = threading.Barrier(len(functions))

    def call_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_after_barrier, functions))


class SmtpInbox:
    def __init__(self):
        self.messages = queue.Queue()

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.put(email.message_from_bytes(envelope.content, policy=email.policy.default))
        return "250 OK"

    def wait_for_message(self):
        return self.messages.get(timeout=REQUEST_TIMEOUT_SECONDS)


@contextmanager
def run_smtp_server(port):
    inbox = SmtpInbox()
    controller = Controller(inbox, hostname="127.0.0.1", port=port, ready_timeout=30)
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()
