from fastapi import APIRouter

from keviut.community import admin_classes, admin_group_links, admin_memberships

router = APIRouter()
router.include_router(admin_classes.router)
router.include_router(admin_memberships.router)
router.include_router(admin_group_links.router)
