"""Checking that a PDF file is complete and opens without a password."""

import logging
from pathlib import Path

from pypdf import PdfReader
from pypdf.errors import FileNotDecryptedError

from keviut.media.files import InvalidMediaError

MARKER_SEARCH_BYTES = 4096

# pypdf warns about every defect that it repairs, which would clutter the import report.
logging.getLogger("pypdf").setLevel(logging.ERROR)


def check_pdf(path: Path) -> None:
    with path.open("rb") as file:
        if b"%PDF-" not in file.read(MARKER_SEARCH_BYTES):
            raise InvalidMediaError("not_pdf", "the content is not a PDF document")
        file.seek(max(0, path.stat().st_size - MARKER_SEARCH_BYTES))
        if b"%%EOF" not in file.read():
            raise InvalidMediaError("truncated_file", "the PDF has no end-of-file marker")
        try:
            # Encryption and damage to the page tree surface only on page access.
            page_sizes = [page.mediabox for page in PdfReader(file).pages]
        except FileNotDecryptedError as error:
            raise InvalidMediaError("encrypted_pdf", "the PDF requires a password") from error
        except Exception as error:  # pypdf raises built-in exception types for damaged files too.
            raise InvalidMediaError("not_pdf", f"the PDF cannot be parsed: {error}") from error
    if not page_sizes:
        raise InvalidMediaError("not_pdf", "the PDF has no pages")
