"""The kinds of media file, and the result of inspecting one."""

from dataclasses import dataclass
from typing import Literal

MediaKind = Literal["audio", "pdf"]
RejectionCause = Literal[
    "not_audio",
    "not_pdf",
    "truncated_file",
    "encrypted_pdf",
    "inspection_timeout",
    "file_too_large",
]

KINDS_BY_EXTENSION: dict[str, MediaKind] = {"mp3": "audio", "m4a": "audio", "pdf": "pdf"}
CONTENT_TYPES_BY_EXTENSION = {"mp3": "audio/mpeg", "m4a": "audio/mp4", "pdf": "application/pdf"}
MAX_BYTES_BY_KIND: dict[MediaKind, int] = {"audio": 500_000_000, "pdf": 200_000_000}


class InvalidMediaError(Exception):
    def __init__(self, cause: RejectionCause, message: str) -> None:
        # Both are in `args`, so that the exception survives pickling between processes.
        super().__init__(cause, message)
        self.cause = cause
        self.message = message


@dataclass(frozen=True)
class MediaFile:
    sha256: str
    extension: str
    byte_count: int
    duration_seconds: int | None

    @property
    def kind(self) -> MediaKind:
        return KINDS_BY_EXTENSION[self.extension]

    @property
    def path(self) -> str:
        """The file's name in the media directory and under /media."""
        return f"{self.sha256}.{self.extension}"


def get_path_hash(media_path: str) -> str:
    return media_path.partition(".")[0]
