"""Synthesizes sample audio: a slow pentatonic melody on a soft, bell-like tone."""

import random
from pathlib import Path

import av
import numpy as np
from numpy.typing import NDArray

SAMPLE_RATE = 16_000
BIT_RATE = 24_000
BEAT_SECONDS = 0.75
NOTE_SECONDS = 4
BEATS_PER_BAR = 4
FADE_SECONDS = 1
# D minor pentatonic, as semitones from A4.
MELODY_SEMITONES = (-12, -9, -7, -4, -2, 0, 3, 5, 8)
BASS_SEMITONES = (-19, -23, -16, -21)

Samples = NDArray[np.float32]


def synthesize_note(semitone: int) -> Samples:
    time = np.arange(NOTE_SECONDS * SAMPLE_RATE) / SAMPLE_RATE
    phase = 2 * np.pi * 440 * 2 ** (semitone / 12) * time
    tone = np.sin(phase) + 0.3 * np.sin(2 * phase) * np.exp(-3 * time)
    envelope = np.minimum(time / 0.02, 1) * np.exp(-1.1 * time) * (1 - time / NOTE_SECONDS)
    return np.asarray(0.15 * tone * envelope, dtype=np.float32)


def synthesize_melody(seconds: int, seed: str) -> Samples:
    generator = random.Random(seed)
    notes = {semitone: synthesize_note(semitone) for semitone in MELODY_SEMITONES + BASS_SEMITONES}
    samples = np.zeros((seconds + NOTE_SECONDS) * SAMPLE_RATE, dtype=np.float32)
    degree = len(MELODY_SEMITONES) // 2
    for beat in range(int(seconds / BEAT_SECONDS)):
        start = int(beat * BEAT_SECONDS * SAMPLE_RATE)
        window = samples[start : start + NOTE_SECONDS * SAMPLE_RATE]
        bar, beat_in_bar = divmod(beat, BEATS_PER_BAR)
        if beat_in_bar == 0:
            window += notes[BASS_SEMITONES[bar % len(BASS_SEMITONES)]]
        if beat_in_bar == 0 or generator.random() < 0.75:
            degree = min(
                max(degree + generator.choice((-2, -1, 1, 2)), 0), len(MELODY_SEMITONES) - 1
            )
            window += notes[MELODY_SEMITONES[degree]] * generator.uniform(0.6, 1)
    samples = samples[: seconds * SAMPLE_RATE]
    samples[-FADE_SECONDS * SAMPLE_RATE :] *= np.linspace(1, 0, FADE_SECONDS * SAMPLE_RATE)
    return samples


def write_sample_audio(path: Path, seconds: int, seed: str = "") -> None:
    """Write AAC if `path` ends in .m4a, otherwise MP3. Each `seed` gives another melody."""
    format_name, codec = ("ipod", "aac") if path.suffix.lower() == ".m4a" else ("mp3", "libmp3lame")
    frame = av.AudioFrame.from_ndarray(synthesize_melody(seconds, seed)[None, :], "fltp", "mono")
    frame.sample_rate = SAMPLE_RATE
    with av.open(str(path), "w", format=format_name) as container:
        container.metadata["title"] = "Keviut sample audio (not a lesson)"
        stream = container.add_stream(codec, rate=SAMPLE_RATE, layout="mono", bit_rate=BIT_RATE)
        assert isinstance(stream, av.AudioStream)
        container.mux(stream.encode(frame))
        container.mux(stream.encode(None))
