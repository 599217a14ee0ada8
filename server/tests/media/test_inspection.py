import hashlib
import os
import random

import av
import numpy as np
import pytest
from pypdf import PdfWriter

from keviut.media import inspection
from keviut.media.files import InvalidMediaError, MediaFile
from keviut.media.inspection import inspect_file, read_media_file

SAMPLE_RATE = 44_100


@pytest.fixture
def write_file(tmp_path):
    def write_without_extension(content):
        (tmp_path / "upload").write_bytes(content)
        return tmp_path / "upload"

    return write_without_extension


@pytest.fixture
def encode_audio(tmp_path):
    def encode_silence_then_noise(format_name, codec, *, muxer_options=None, codec_options=None):
        """Twenty seconds, whose first frames have a lower variable bit rate than the average."""
        noise = np.random.default_rng(0).uniform(-0.5, 0.5, 15 * SAMPLE_RATE)
        samples = np.concatenate([np.zeros(5 * SAMPLE_RATE), noise]).astype(np.float32)
        frame = av.AudioFrame.from_ndarray(samples[None, :], "fltp", "mono")
        frame.sample_rate = SAMPLE_RATE
        path = tmp_path / "encoded"
        with av.open(str(path), "w", format=format_name, options=muxer_options) as container:
            stream = container.add_stream(
                codec, rate=SAMPLE_RATE, layout="mono", options=codec_options
            )
            container.mux([*stream.encode(frame), *stream.encode(None)])
        return path.read_bytes()

    return encode_silence_then_noise


@pytest.fixture
def headerless_mp3(encode_audio):
    return encode_audio(
        "mp3",
        "libmp3lame",
        muxer_options={"write_xing": "0"},
        codec_options={"flags": "+qscale", "global_quality": "236"},
    )


def get_rejection_cause(path, kind):
    with pytest.raises(InvalidMediaError) as error:
        read_media_file(path, kind)
    return error.value.cause


@pytest.mark.parametrize("extension", ["mp3", "m4a"])
def test_audio_is_identified_and_measured_by_content(write_file, samples, extension):
    content = getattr(samples, extension)
    expected = MediaFile(hashlib.sha256(content).hexdigest(), extension, len(content), 6)
    assert read_media_file(write_file(content), "audio") == expected


def test_vbr_mp3_without_a_header_has_its_true_duration(write_file, headerless_mp3):
    path = write_file(headerless_mp3)
    with av.open(str(path)) as container:
        assert container.duration / av.time_base > 25  # FFmpeg's estimate from the bit rate.
    assert read_media_file(path, "audio").duration_seconds == 20


def test_concatenated_mp3_files_have_their_total_duration(write_file, samples):
    assert read_media_file(write_file(samples.mp3 * 3), "audio").duration_seconds == 18


def test_mp3_with_large_cover_art_and_a_trailing_tag_is_accepted(write_file, headerless_mp3):
    tag_size = 3 << 21
    leading_tag = b"ID3\x03\x00\x00" + bytes([3, 0, 0, 0]) + bytes(tag_size)
    trailing_tag = b"TAG" + "ברכות".encode("cp1255").ljust(125, b"\0")
    path = write_file(leading_tag + headerless_mp3 + trailing_tag)
    assert read_media_file(path, "audio").duration_seconds == 20


@pytest.mark.parametrize("extension", ["mp3", "m4a", "pdf"])
def test_first_half_of_a_file_is_truncated(write_file, samples, extension):
    content = getattr(samples, extension)
    path = write_file(content[: len(content) // 2])
    assert get_rejection_cause(path, "pdf" if extension == "pdf" else "audio") == "truncated_file"


def test_headerless_mp3_that_ends_inside_a_frame_is_truncated(write_file, headerless_mp3):
    assert get_rejection_cause(write_file(headerless_mp3[:-30]), "audio") == "truncated_file"


def test_half_of_an_m4a_with_a_leading_index_is_truncated(write_file, encode_audio):
    content = encode_audio("ipod", "aac", muxer_options={"movflags": "+faststart"})
    assert (
        get_rejection_cause(write_file(content[: len(content) // 2]), "audio") == "truncated_file"
    )


@pytest.mark.parametrize(("kind", "expected_cause"), [("audio", "not_audio"), ("pdf", "not_pdf")])
@pytest.mark.parametrize(
    "content",
    [b"", b"<html>Sign in</html>", random.Random(0).randbytes(100_000), b"%PDF-1.7 damaged %%EOF"],
    ids=["empty", "html", "random", "damaged-pdf"],
)
def test_other_content_is_rejected(write_file, content, kind, expected_cause):
    assert get_rejection_cause(write_file(content), kind) == expected_cause


@pytest.mark.parametrize(("format_name", "codec"), [("wav", "pcm_s16le"), ("ipod", "alac")])
def test_audio_that_some_phones_cannot_play_is_rejected(
    write_file, encode_audio, format_name, codec
):
    assert get_rejection_cause(write_file(encode_audio(format_name, codec)), "audio") == "not_audio"


def test_playlist_of_a_valid_local_file_is_rejected(tmp_path, write_file, samples):
    (tmp_path / "valid.mp3").write_bytes(samples.mp3)
    path = write_file(b"ffconcat version 1.0\nfile valid.mp3\n")
    assert get_rejection_cause(path, "audio") == "not_audio"


def write_encrypted_pdf(path, user_password):
    writer = PdfWriter()
    writer.add_blank_page(100, 100)
    writer.encrypt(user_password, "owner", algorithm="AES-128")
    writer.write(path)
    return path


def test_pdf_that_needs_a_password_is_rejected(tmp_path):
    assert (
        get_rejection_cause(write_encrypted_pdf(tmp_path / "a", "user"), "pdf") == "encrypted_pdf"
    )


def test_pdf_that_only_restricts_editing_is_accepted(tmp_path):
    assert read_media_file(write_encrypted_pdf(tmp_path / "a", ""), "pdf").extension == "pdf"


async def test_inspection_that_blocks_is_stopped(tmp_path, monkeypatch):
    monkeypatch.setattr(inspection, "TIMEOUT_SECONDS", 0.5)
    os.mkfifo(tmp_path / "pipe")
    with pytest.raises(InvalidMediaError) as error:
        await inspect_file(tmp_path / "pipe", "pdf")
    assert error.value.cause == "inspection_timeout"
