"""Importing a local directory of audio and PDF files as an edition's lessons."""

from collections.abc import AsyncIterator, Collection, Sequence
from dataclasses import dataclass
from pathlib import Path
from typing import NamedTuple, Self

import anyio.to_thread

from keviut.admin.audit import AuditLog
from keviut.catalog.lesson_files import StoredFile, attach_file, check_edition, fetch_stored_files
from keviut.catalog.matching import FileMatch, match_files
from keviut.catalog.models import Edition, Lesson, Unit
from keviut.catalog.publishing import PublicationResult, publish_lessons
from keviut.catalog.service import fetch_book
from keviut.catalog.tree import Node, load_tree
from keviut.database import equals_any, open_transaction
from keviut.media.files import InvalidMediaError, MediaKind, get_path_hash
from keviut.media.inspection import hash_file, inspect_file
from keviut.media.storage import is_stored, store_file

MAX_LISTED_CANDIDATE_COUNT = 3
SUCCESSFUL_OUTCOMES = ("added", "replaced", "unchanged")
EXPLANATIONS_BY_STATUS = {
    "unmatched": "the name identifies no unit of this book",
    "ambiguous": "the name fits several units:",
    "duplicate": "another file of this kind also matches",
    "unsupported": "the extension is not .mp3, .m4a or .pdf",
}


class FileResult(NamedTuple):
    """`outcome` is one of SUCCESSFUL_OUTCOMES, a match status or a rejection cause."""

    file_name: str
    outcome: str
    # The unit key after a success, otherwise an explanation.
    detail: str


def describe_mismatch(match: FileMatch) -> FileResult:
    keys = [leaf.key for leaf in match.candidates[:MAX_LISTED_CANDIDATE_COUNT]]
    explanation = f"{EXPLANATIONS_BY_STATUS[match.status]} {', '.join(keys)}".strip()
    return FileResult(match.file_name, match.status, explanation)


@dataclass(frozen=True)
class DirectoryImport:
    # File names start with the imported directory's own name, which may be a title.
    parent_directory: Path
    edition: Edition
    matches: Sequence[FileMatch]
    stored_files: dict[tuple[str, MediaKind], StoredFile]

    @classmethod
    async def prepare(cls, directory: Path, book_key: str, edition: Edition) -> Self:
        async with open_transaction() as session:
            book = await fetch_book(session, book_key)
            await check_edition(session, book.id, edition)
            root = await load_tree(session, book)
            stored_files = await fetch_stored_files(session, book, edition)
        paths = sorted(path for path in directory.rglob("*") if not path.is_dir())
        matches = match_files(root, [str(path.relative_to(directory.parent)) for path in paths])
        relevant_matches = [match for match in matches if match.status != "ignored"]
        return cls(directory.parent, edition, relevant_matches, stored_files)

    async def import_files(self, *, is_dry_run: bool) -> AsyncIterator[FileResult]:
        """Commit each file separately, so that an interrupted import resumes where it stopped."""
        for match in self.matches:
            if match.status != "matched" or match.leaf is None or match.kind is None:
                yield describe_mismatch(match)
                continue
            path = self.parent_directory / match.file_name
            try:
                outcome = await self._import_file(path, match.leaf, match.kind, is_dry_run)
            except InvalidMediaError as error:
                yield FileResult(match.file_name, error.cause, error.message)
            except OSError as error:
                yield FileResult(match.file_name, "io_error", str(error))
            else:
                yield FileResult(match.file_name, outcome, match.leaf.key)

    async def _import_file(self, path: Path, leaf: Node, kind: MediaKind, is_dry_run: bool) -> str:
        stored_file = self.stored_files.get((leaf.key, kind))
        if (
            stored_file
            and is_stored(stored_file.path)
            and get_path_hash(stored_file.path) == await anyio.to_thread.run_sync(hash_file, path)
        ):
            return "unchanged"
        if is_dry_run:
            await inspect_file(path, kind)
        else:
            media_file = await store_file(path, kind)
            async with open_transaction() as session:
                await attach_file(AuditLog(session, None), leaf.id, self.edition, media_file)
        return "replaced" if stored_file else "added"

    async def publish(self, unit_keys: Collection[str]) -> PublicationResult:
        """Publish the drafts of `unit_keys`. A lesson that an editor scheduled keeps its time."""
        is_imported = equals_any(Unit.key, unit_keys) & (Lesson.edition == self.edition)
        async with open_transaction() as session:
            return await publish_lessons(
                AuditLog(session, None), is_imported & Lesson.published_at.is_(None)
            )
