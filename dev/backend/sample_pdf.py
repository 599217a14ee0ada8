"""Typesets a sample study text: passages of Pirkei Avot between two columns of notes.

sample_text.json is model-written: its quotations are abridged and were not proofread.
"""

import json
from collections.abc import Sequence
from datetime import UTC, datetime
from pathlib import Path
from typing import Any

from fpdf import FPDF

from dev.backend.environment import REPOSITORY_ROOT
from keviut.catalog.hebrew import format_hebrew_numeral

FONT_DIRECTORY = REPOSITORY_ROOT / "assets" / "fonts"
TEXT_PATH = Path(__file__).with_name("sample_text.json")
TITLE = "קביעות"
TEXT_COLOR = (28, 26, 22)
ACCENT_COLOR = (122, 46, 46)
BACKGROUND_COLOR = (255, 253, 247)

# Millimetres.
PAGE_WIDTH, PAGE_HEIGHT = 160, 226
MARGIN = 10
GUTTER = 5
SIDE_WIDTH = 32
CENTER_WIDTH = PAGE_WIDTH - 2 * (MARGIN + SIDE_WIDTH + GUTTER)
COLUMN_TOP = 36
FOOTER_TOP = PAGE_HEIGHT - 16


def create_document() -> FPDF:
    document = FPDF(format=(PAGE_WIDTH, PAGE_HEIGHT))
    document.set_title(TITLE)
    document.set_lang("he")
    # A fixed date keeps the content hash the same on every run.
    document.set_creation_date(datetime(2026, 1, 1, tzinfo=UTC))
    document.set_auto_page_break(False)
    document.c_margin = 0
    document.page_background = BACKGROUND_COLOR
    document.add_font("serif", "", FONT_DIRECTORY / "FrankRuhlLibre-Medium.ttf")
    document.add_font("serif", "B", FONT_DIRECTORY / "FrankRuhlLibre-Bold.ttf")
    document.set_text_shaping(True, direction="rtl", script="hebr", language="heb")
    return document


def write_line(document: FPDF, text: str, y: float, size: float, align: str = "C") -> None:
    document.set_font("serif", "B", size)
    document.set_xy(MARGIN, y)
    document.cell(PAGE_WIDTH - 2 * MARGIN, 8, text, align=align)


def write_column(
    document: FPDF, title: str, paragraphs: Sequence[str], x: float, width: float, size: float
) -> None:
    """Set justified right-to-left paragraphs word by word. `**` encloses a bold lead-in."""
    document.set_text_color(*ACCENT_COLOR)
    document.set_font("serif", "B", size + 1.5)
    document.set_xy(x, COLUMN_TOP - 9)
    document.cell(width, 8, title, align="C")
    document.set_text_color(*TEXT_COLOR)

    line_height, space_width = size * 0.5, size * 0.085
    y = COLUMN_TOP + line_height
    for paragraph in paragraphs:
        lines: list[list[tuple[str, str, float]]] = [[]]
        for part_index, part in enumerate(paragraph.split("**")):
            style = "B" if part_index % 2 else ""
            document.set_font("serif", style, size)
            for word in part.split():
                word_width = document.get_string_width(word)
                if sum(item[2] + space_width for item in lines[-1]) + word_width > width:
                    lines.append([])
                lines[-1].append((word, style, word_width))
        for line in lines:
            free_width = width - sum(item[2] for item in line)
            gap = space_width if line is lines[-1] else free_width / max(1, len(line) - 1)
            right = x + width
            for word, style, word_width in line:
                document.set_font("serif", style, size)
                document.set_text_color(*(ACCENT_COLOR if style else TEXT_COLOR))
                document.set_xy(right - word_width, y - line_height)
                document.cell(word_width, line_height, word)
                right -= word_width + gap
            y += line_height
        y += line_height * 0.4


def write_page(document: FPDF, page: dict[str, Any]) -> None:
    document.add_page()
    document.set_text_color(*TEXT_COLOR)
    write_line(document, TITLE, 9, 11, align="R")
    write_line(document, page["heading"], 9, 16)
    write_line(document, f"דף לדוגמה {format_hebrew_numeral(document.page_no())}", 9, 11, align="L")
    document.set_draw_color(*ACCENT_COLOR)
    for y, line_width in ((20, 0.5), (21.2, 0.15), (FOOTER_TOP, 0.15)):
        document.set_line_width(line_width)
        document.line(MARGIN, y, PAGE_WIDTH - MARGIN, y)

    center_x = MARGIN + SIDE_WIDTH + GUTTER
    write_column(
        document, "ביאור", page["commentary"], center_x + CENTER_WIDTH + GUTTER, SIDE_WIDTH, 9.5
    )
    write_column(document, page["source"], page["text"], center_x, CENTER_WIDTH, 13.5)
    write_column(document, "לעיון", page["questions"], MARGIN, SIDE_WIDTH, 9.5)
    document.set_text_color(*TEXT_COLOR)
    write_line(document, "קובץ לדוגמה בלבד. זה אינו הטקסט של השיעור.", FOOTER_TOP + 1, 9)


def write_sample_pdf(path: Path, seed: str = "") -> None:
    """Each `seed` gives another content hash."""
    document = create_document()
    document.set_subject(f"Keviut sample document {seed}")
    for page in json.loads(TEXT_PATH.read_text(encoding="utf-8"))["pages"]:
        write_page(document, page)
    path.write_bytes(document.output())
