"""Writes short valid media files for tests, each with distinct content.

Usage: python -m dev.backend.sample_media audio|pdf OUTPUT... [--seconds N] [--variant N]
"""

from pathlib import Path

import typer

from dev.backend.sample_audio import write_sample_audio
from dev.backend.sample_pdf import write_sample_pdf
from keviut.media.files import MediaKind


def write_sample_files(
    kind: MediaKind, output_paths: list[Path], seconds: int = 3, variant: int = 0
) -> None:
    """The content depends only on the file's name, its directory's name and `variant`."""
    for path in output_paths:
        path.parent.mkdir(parents=True, exist_ok=True)
        seed = f"{path.parent.name}/{path.name}:{variant}"
        if kind == "audio":
            write_sample_audio(path, seconds, seed)
        else:
            write_sample_pdf(path, seed)


if __name__ == "__main__":
    typer.run(write_sample_files)
