"""The ASGI application: `uvicorn keviut.app:create_app --factory`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

import structlog
from fastapi import APIRouter, Depends, FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware

from keviut.accounts.dependencies import require_editor
from keviut.accounts.router import router as accounts_router
from keviut.admin.router import router as audit_router
from keviut.analytics.admin_router import router as analytics_admin_router
from keviut.analytics.router import router as analytics_router
from keviut.body_limit import BodyLimitMiddleware
from keviut.catalog.admin_router import router as catalog_admin_router
from keviut.catalog.router import router as catalog_router
from keviut.community.admin_router import router as community_admin_router
from keviut.community.router import router as community_router
from keviut.connections import check_database, check_redis, close_connections
from keviut.donations.admin_router import router as donations_admin_router
from keviut.donations.router import router as donations_router
from keviut.errors import ERROR_RESPONSES, register_error_handlers
from keviut.health import router as health_router
from keviut.live.router import router as live_router
from keviut.logs import RequestLogMiddleware, configure_logging
from keviut.media.files import CONTENT_TYPES_BY_EXTENSION
from keviut.media.router import router as media_router
from keviut.openapi import Api
from keviut.progress.router import router as progress_router
from keviut.settings import ConfigurationError, get_settings

GC_ALLOCATION_THRESHOLD = 20_000

logger = structlog.get_logger()


@asynccontextmanager
async def manage_connections(_app: FastAPI) -> AsyncIterator[None]:
    # An unreachable service does not stop start-up: requests get 503 until it is reachable.
    for check_service in (check_database, check_redis):
        try:
            await check_service()
        except ConfigurationError as error:
            logger.error("service_unavailable", reason=str(error))
    yield
    await close_connections()


def create_admin_router() -> APIRouter:
    router = APIRouter(prefix="/admin", tags=["admin"], dependencies=[Depends(require_editor)])
    router.include_router(audit_router)
    router.include_router(catalog_admin_router)
    router.include_router(donations_admin_router)
    router.include_router(community_admin_router)
    router.include_router(analytics_admin_router)
    return router


def create_api() -> FastAPI:
    """Return the routes and error handlers alone. No setting is read."""
    app = Api(
        title="Keviut",
        version=version("keviut"),
        lifespan=manage_connections,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
        docs=None,
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    register_error_handlers(app)
    for router in (
        health_router,
        catalog_router,
        progress_router,
        media_router,
        accounts_router,
        live_router,
        analytics_router,
        donations_router,
        community_router,
        create_admin_router(),
    ):
        app.include_router(router)
    return app


def tune_garbage_collector() -> None:
    """Skip the objects that imports created, and let most requests end before a collection."""
    gc.collect()
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)


def create_app() -> FastAPI:
    try:
        settings = get_settings()
    except ConfigurationError as error:
        raise SystemExit(str(error)) from None
    configure_logging(settings.log_level)

    app = create_api()
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(
        GZipMiddleware,
        compresslevel=4,
        minimum_size=1024,
        # The only binary responses. Starlette processes this tuple on every request.
        exclude_content_types=tuple(CONTENT_TYPES_BY_EXTENSION.values()),
    )
    if settings.cors_origin_regex:
        app.add_middleware(
            CORSMiddleware,
            allow_origin_regex=settings.cors_origin_regex,
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["*"],
        )
    app.add_middleware(RequestLogMiddleware)
    tune_garbage_collector()
    return app
