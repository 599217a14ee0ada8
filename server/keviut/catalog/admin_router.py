from fastapi import APIRouter

from keviut.catalog.admin import achievements, books, lessons, schedules, units, uploads

router = APIRouter()
for module in (books, units, uploads, lessons, schedules, achievements):
    router.include_router(module.router)
