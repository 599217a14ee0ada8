from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from keviut.database import Base


class UnreferencedFile(Base):
    """A stored file that no lesson has used since `found_at`."""

    __tablename__ = "unreferenced_files"

    path: Mapped[str] = mapped_column(primary_key=True)
    found_at: Mapped[datetime]
