"""Assembles the application from the services that an entry point hands in."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from hallday.body_limit import BodyLimitMiddleware
from hallday.clock import Clock, get_system_time
from hallday.database import create_engine
from hallday.dependencies import CodeGenerator, Services
from hallday.error_handlers import register_error_handlers
from hallday.errors import describe_errors
from hallday.logs.middleware import RequestLogMiddleware
from hallday.mail import Mailer
from hallday.revision_stream.listener import run_listener
from hallday.routers import ROUTERS
from hallday.settings import Settings

ALLOCATIONS_PER_COLLECTION = 20_000


def tune_garbage_collector() -> None:
    """By default a long list triggers many collections, and a full one scans every module."""
    gc.freeze()
    gc.set_threshold(ALLOCATIONS_PER_COLLECTION)


def build_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def create_app(
    settings: Settings,
    mailer: Mailer,
    generate_code: CodeGenerator,
    get_current_time: Clock = get_system_time,
) -> FastAPI:
    engine = create_engine(settings.database_url)

    @asynccontextmanager
    async def manage_lifespan(_app: FastAPI) -> AsyncIterator[dict[str, object]]:
        tune_garbage_collector()
        async with run_listener(engine) as subscription_registry:
            yield {"subscription_registry": subscription_registry}
        await engine.dispose()

    app = FastAPI(
        title="Hallday API",
        version="1.0.0",
        lifespan=manage_lifespan,
        generate_unique_id_function=build_operation_id,
        responses=describe_errors(400, 413, 422, 503),
        # Both documentation pages load their scripts from a third party.
        docs_url=None,
        redoc_url=None,
    )
    app.state.services = Services(
        settings=settings,
        mailer=mailer,
        generate_code=generate_code,
        get_current_time=get_current_time,
        engine=engine,
        autocommit_engine=engine.execution_options(isolation_level="AUTOCOMMIT"),
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, minimum_size=2048, compresslevel=3)
    app.add_middleware(RequestLogMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
