"""Measuring MP3 and M4A files.

The duration is the sum of the packets. Headers are unreliable: a VBR MP3 may have none, and a
truncated file keeps its original one.
"""

from pathlib import Path

import av

from keviut.media.files import InvalidMediaError

OPEN_OPTIONS = {
    # Playlist formats would make FFmpeg open other files and URLs.
    "format_whitelist": "mp3,mov",
    "protocol_whitelist": "file",
    # Uploads have no extension, so probing must read past an ID3 tag with large cover art.
    "formatprobesize": str(32 * 1024 * 1024),
}
PLAYABLE_CODECS = {"mp3", "aac"}
DURATION_TOLERANCE_SECONDS = 1
MAX_MP3_FRAME_BYTES = 1441
MP3_FRAME_COUNT_TAGS = (b"Xing", b"Info", b"VBRI")
MPEG_1_KILOBIT_RATES = (0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320, 0)
MPEG_2_KILOBIT_RATES = (0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160, 0)


def read_bytes(path: Path, start: int, end: int) -> bytes:
    with path.open("rb") as file:
        file.seek(start)
        return file.read(end - start)


def has_frame_count_tag(path: Path, first_packet_offset: int) -> bool:
    """The tag is in an MP3's first frame, which the demuxer then skips."""
    frame = read_bytes(path, max(0, first_packet_offset - MAX_MP3_FRAME_BYTES), first_packet_offset)
    return any(tag in frame for tag in MP3_FRAME_COUNT_TAGS)


def is_partial_mp3_frame(frame: bytes, frame_seconds: float) -> bool:
    """Compare the frame's length with the one that its header's bit rate implies."""
    if len(frame) < 4 or frame[0] != 0xFF:
        return False
    is_mpeg_1 = frame[1] & 0b1000
    kilobit_rate = (MPEG_1_KILOBIT_RATES if is_mpeg_1 else MPEG_2_KILOBIT_RATES)[frame[2] >> 4]
    return len(frame) < int(frame_seconds * kilobit_rate * 1000 / 8)


def measure_container(container: av.container.InputContainer, path: Path) -> tuple[str, int]:
    stream = next(iter(container.streams.audio), None)
    codec = stream.codec_context.codec.canonical_name if stream and stream.codec_context else None
    if stream is None or stream.time_base is None or codec not in PLAYABLE_CODECS:
        raise InvalidMediaError("not_audio", f"expected MP3 or AAC audio, found codec {codec}")

    packets = (packet for packet in container.demux(stream) if packet.size)
    first_packet = last_packet = next(packets, None)
    if first_packet is None or last_packet is None:
        raise InvalidMediaError("truncated_file", "the file ends before its first audio packet")
    tick_count = first_packet.duration or 0
    for last_packet in packets:
        tick_count += last_packet.duration or 0
    seconds = float(tick_count * stream.time_base)

    extension = "mp3" if container.format.name == "mp3" else "m4a"
    if extension == "m4a" or has_frame_count_tag(path, first_packet.pos or 0):
        declared_seconds = float((stream.duration or 0) * stream.time_base)
        if seconds < declared_seconds - DURATION_TOLERANCE_SECONDS:
            message = f"the header declares {declared_seconds:.0f} s, the file has {seconds:.0f} s"
            raise InvalidMediaError("truncated_file", message)
    elif is_partial_mp3_frame(
        bytes(last_packet), float((last_packet.duration or 0) * stream.time_base)
    ):
        raise InvalidMediaError(
            "truncated_file", f"the file ends inside a frame, at {seconds:.0f} s"
        )
    return extension, max(1, round(seconds))


def measure_audio(path: Path) -> tuple[str, int]:
    """Return the extension that the content calls for, and the duration in seconds."""
    try:
        with av.open(str(path.resolve()), options=OPEN_OPTIONS) as container:
            return measure_container(container, path)
    except av.FFmpegError as error:
        # An M4A usually has its index at the end, so a truncated one fails to open.
        if read_bytes(path, 4, 8) == b"ftyp":
            raise InvalidMediaError("truncated_file", "the M4A file has no valid index") from error
        raise InvalidMediaError("not_audio", "the content is not MP3 or M4A audio") from error
