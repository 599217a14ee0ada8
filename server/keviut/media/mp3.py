"""Detecting a truncated MP3 file from its frame headers."""

import re
from pathlib import Path

MAX_FRAME_BYTES = 1441
# A Xing or Info tag whose flags announce a frame count, or a VBRI tag.
FRAME_COUNT_TAG = re.compile(
    rb"(?:(?:Xing|Info)\0\0\0[\x01\x03\x05\x07\x09\x0b\x0d\x0f]|VBRI.{10})(.{4})", re.DOTALL
)
# Encoders differ on whether the count includes the tag's frame and their padding.
FRAME_COUNT_TOLERANCE = 10
MPEG_1_KILOBIT_RATES = (0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320, 0)
MPEG_2_KILOBIT_RATES = (0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160, 0)


def read_declared_frame_count(path: Path, first_frame_offset: int) -> int | None:
    """The tag, if there is one, is in a silent frame just before the first audio frame."""
    start = max(0, first_frame_offset - MAX_FRAME_BYTES)
    with path.open("rb") as file:
        file.seek(start)
        tag = FRAME_COUNT_TAG.search(file.read(first_frame_offset - start))
    return int.from_bytes(tag[1]) if tag else None


def is_partial_frame(frame: bytes, frame_seconds: float) -> bool:
    """Compare the frame's length with the one that its header's bit rate implies."""
    if len(frame) < 4 or frame[0] != 0xFF:
        return False
    is_mpeg_1 = frame[1] & 0b1000
    kilobit_rate = (MPEG_1_KILOBIT_RATES if is_mpeg_1 else MPEG_2_KILOBIT_RATES)[frame[2] >> 4]
    return len(frame) < int(frame_seconds * kilobit_rate * 1000 / 8)


def is_truncated_mp3(
    path: Path, first_frame_offset: int, last_frame: bytes, frame_count: int, seconds: float
) -> bool:
    """Without a declared frame count, only a cut inside a frame can be detected."""
    if declared_count := read_declared_frame_count(path, first_frame_offset):
        return frame_count < declared_count - FRAME_COUNT_TOLERANCE
    return is_partial_frame(last_frame, seconds / frame_count)
