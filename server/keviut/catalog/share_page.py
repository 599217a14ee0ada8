"""The web page behind a shared lesson link."""

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from keviut.catalog.models import Unit
from keviut.catalog.tree import PATH_SEPARATOR

HEADERS = {"Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'"}

templates = Environment(loader=PackageLoader("keviut.catalog"), autoescape=True, trim_blocks=True)


async def render_share_page(session: AsyncSession, unit_key: str) -> HTMLResponse:
    unit = await session.scalar(
        select(Unit).filter_by(key=unit_key, is_leaf=True).options(joinedload(Unit.book))
    )
    title = ", ".join(unit.path_he.split(PATH_SEPARATOR)[-2:]) if unit else None
    page = templates.get_template("share.html").render(unit=unit, title=title)
    return HTMLResponse(page, 200 if unit else 404, HEADERS)
