"""Measuring MP3 and M4A files.

The duration is the sum of the packets. Headers are unreliable: a VBR MP3 may have none, and a
truncated file keeps its original one.
"""

from pathlib import Path

import av

from keviut.media.files import InvalidMediaError
from keviut.media.mp3 import is_truncated_mp3

OPEN_OPTIONS = {
    # Playlist formats would make FFmpeg open other files and URLs.
    "format_whitelist": "mp3,mov",
    "protocol_whitelist": "file",
    # Uploads have no extension, so probing must read past an ID3 tag with large cover art.
    "formatprobesize": str(32 * 1024 * 1024),
}
PLAYABLE_CODECS = {"mp3", "aac"}
DURATION_TOLERANCE_SECONDS = 1


def has_mp4_signature(path: Path) -> bool:
    with path.open("rb") as file:
        return file.read(8)[4:] == b"ftyp"


def measure_container(container: av.container.InputContainer, path: Path) -> tuple[str, int]:
    stream = next(iter(container.streams.audio), None)
    codec = stream.codec_context.codec.canonical_name if stream and stream.codec_context else None
    if stream is None or stream.time_base is None or codec not in PLAYABLE_CODECS:
        raise InvalidMediaError("not_audio", f"expected MP3 or AAC audio, found codec {codec}")

    first_offset, last_packet, packet_count, tick_count = 0, None, 0, 0
    for packet in container.demux(stream):
        if packet.size:
            first_offset = first_offset if packet_count else packet.pos or 0
            last_packet = packet
            packet_count += 1
            tick_count += packet.duration or 0
    if last_packet is None:
        raise InvalidMediaError("truncated_file", "the file ends before its first audio packet")
    seconds = float(tick_count * stream.time_base)

    if container.format.name == "mp3":
        extension = "mp3"
        is_truncated = is_truncated_mp3(
            path, first_offset, bytes(last_packet), packet_count, seconds
        )
    else:
        extension = "m4a"
        declared_seconds = (stream.duration or 0) * stream.time_base
        is_truncated = seconds < declared_seconds - DURATION_TOLERANCE_SECONDS
    if is_truncated:
        raise InvalidMediaError("truncated_file", f"the audio is truncated at {seconds:.0f} s")
    return extension, max(1, round(seconds))


def measure_audio(path: Path) -> tuple[str, int]:
    """Return the extension that the content calls for, and the duration in seconds."""
    try:
        with av.open(str(path.resolve()), options=OPEN_OPTIONS) as container:
            return measure_container(container, path)
    except av.FFmpegError as error:
        # An M4A usually has its index at the end, so a truncated one fails to open.
        if has_mp4_signature(path):
            raise InvalidMediaError("truncated_file", "the M4A file has no valid index") from error
        raise InvalidMediaError("not_audio", "the content is not MP3 or M4A audio") from error
