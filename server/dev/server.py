"""Serves demo data on loopback, with a fixed sign-in code."""

import argparse
import asyncio
import signal
import sys
from contextlib import ExitStack
from datetime import datetime
from pathlib import Path
from tempfile import TemporaryDirectory

import uvicorn
from fastapi.middleware.cors import CORSMiddleware

from dev.databases import create_database_if_missing, create_temporary_database, migrate_database
from dev.demo.loader import check_is_dev_database, load_demo_data_once
from dev.demo.venue import TEST_LOGINS
from dev.stand_ins import (
    DEV_CODE,
    PrintingMailer,
    create_offset_clock,
    generate_fixed_code,
    load_dev_settings,
)
from hallday.app import create_app
from hallday.clock import Clock, get_system_time
from hallday.settings import Settings


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument(
        "--temporary",
        action="store_true",
        help="use a new database and upload directory, and remove both on exit",
    )
    parser.add_argument(
        "--now", type=datetime.fromisoformat, help="start the clock at this ISO 8601 instant"
    )
    return parser.parse_args()


def run_server(settings: Settings, clock: Clock, port: int) -> None:
    create_database_if_missing(settings.database_url)
    check_is_dev_database(settings.database_url)
    migrate_database(settings.database_url)
    asyncio.run(load_demo_data_once(settings, clock()))

    print(f"API: http://localhost:{port}")
    print(f"Test logins: {', '.join(login.email for login in TEST_LOGINS)}")
    print(f"Sign-in code for any address: {DEV_CODE}", flush=True)
    # Only the browser preview needs CORS; a phone does not.
    app = CORSMiddleware(
        create_app(settings, PrintingMailer(), generate_fixed_code, clock),
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    uvicorn.run(app, host="127.0.0.1", port=port, log_level="warning", timeout_graceful_shutdown=2)


def main() -> None:
    arguments = parse_arguments()
    settings = load_dev_settings()
    clock = create_offset_clock(arguments.now) if arguments.now else get_system_time
    # By default SIGTERM ends the process without unwinding, which would leak the database.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit(0))
    with ExitStack() as stack:
        if arguments.temporary:
            temporary_database = create_temporary_database(settings.database_url)
            settings.database_url = stack.enter_context(temporary_database)
            settings.upload_directory = Path(stack.enter_context(TemporaryDirectory()))
        run_server(settings, clock, arguments.port)
