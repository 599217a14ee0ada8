from fastapi import APIRouter

from keviut.community.admin import classes, group_links, join_requests, memberships

router = APIRouter()
for module in (classes, memberships, join_requests, group_links):
    router.include_router(module.router)
