"""Real server processes and a real SMTP server, all on loopback."""

import email
import email.policy
import multiprocessing
import os
import queue
import socket
import sys
import threading
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass
from multiprocessing.connection import Connection

import httpx2
import uvicorn
from aiosmtpd.controller import Controller

from dev.databases import SERVER_DIRECTORY

REQUEST_TIMEOUT_SECONDS = 90

# Imports take most of a server's start-up, so each server is forked from one that has done them.
FORK_SERVER = multiprocessing.get_context("forkserver")
FORK_SERVER.set_forkserver_preload(["hallday.app", "pytest", __name__])


@dataclass
class ServerProcess:
    process: multiprocessing.Process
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


def run_uvicorn(app, listener, output, environment):
    os.chdir(SERVER_DIRECTORY)
    os.environ.update(environment)
    for stream in (sys.stdout, sys.stderr):
        os.dup2(output.fileno(), stream.fileno())
    uvicorn.main([app, "--fd", str(listener.fileno())])


@contextmanager
def run_server_process(settings, app="tests.support.process_app:app", output=None, **environment):
    """The socket listens before the process starts, so a first request waits for the start-up."""
    with (
        socket.create_server(("127.0.0.1", 0), backlog=256) as listener,
        # Unlike a file, a `Connection` can be passed to the new process.
        Connection(os.dup((output or sys.__stderr__).fileno())) as output_connection,
    ):
        port = listener.getsockname()[1]
        arguments = (app, listener, output_connection, build_environment(settings, **environment))
        process = FORK_SERVER.Process(target=run_uvicorn, args=arguments)
        process.start()
    base_url = f"http://127.0.0.1:{port}"
    try:
        with httpx2.Client(base_url=base_url, timeout=REQUEST_TIMEOUT_SECONDS) as http_client:
            http_client.get("/health")
            yield ServerProcess(process, port, http_client)
    finally:
        process.kill()
        process.join()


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
