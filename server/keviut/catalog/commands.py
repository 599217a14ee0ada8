"""Management commands for the catalog."""

from collections import Counter
from dataclasses import asdict
from pathlib import Path
from typing import Annotated

import typer
from rich.console import Console
from rich.progress import MofNCompleteColumn, Progress

from keviut.catalog import loader
from keviut.catalog.directory_import import SUCCESSFUL_OUTCOMES, DirectoryImport, FileResult
from keviut.catalog.models import Edition
from keviut.connections import run_async, run_in_transaction

commands = typer.Typer()


@commands.command()
def load_catalog() -> None:
    """Insert the bundled books, schedules and achievements that the database lacks."""
    counts = asdict(run_in_transaction(loader.load_catalog))
    typer.echo("Inserted " + ", ".join(f"{count} {name}" for name, count in counts.items()))


async def import_with_progress(
    directory_import: DirectoryImport, is_dry_run: bool
) -> list[FileResult]:
    results = []
    columns = (*Progress.get_default_columns(), MofNCompleteColumn())
    with Progress(*columns, console=Console(stderr=True), transient=True) as progress:
        task = progress.add_task(
            "Checking" if is_dry_run else "Importing", total=len(directory_import.matches)
        )
        async for result in directory_import.import_files(is_dry_run=is_dry_run):
            results.append(result)
            progress.advance(task)
    return results


def print_results(results: list[FileResult], is_dry_run: bool) -> None:
    """Problems come last, where they stay visible after a long list."""
    for result in sorted(results, key=lambda result: result.outcome not in SUCCESSFUL_OUTCOMES):
        if result.outcome != "unchanged":
            typer.echo(
                f"{result.outcome}: {typer.format_filename(result.file_name)}: {result.detail}"
            )
    counts = Counter(result.outcome for result in results)
    summary = ", ".join(f"{count} {outcome}" for outcome, count in counts.items()) or "No files"
    typer.echo(f"Dry run, nothing was changed: {summary}" if is_dry_run else summary)


@commands.command()
def import_lessons(
    directory: Annotated[Path, typer.Argument(exists=True, file_okay=False, resolve_path=True)],
    book_key: Annotated[str, typer.Option("--book", help="The book's key, such as bavli.")],
    edition: Edition = "standard",
    is_dry_run: Annotated[bool, typer.Option("--dry-run", help="Check the files only.")] = False,
    should_publish: Annotated[
        bool, typer.Option("--publish", help="Publish the drafts that have both files.")
    ] = False,
) -> None:
    """Import the MP3, M4A and PDF files under DIRECTORY. Exits with 1 if any is rejected."""
    directory_import = run_async(DirectoryImport.prepare(directory, book_key, edition))
    results = run_async(import_with_progress(directory_import, is_dry_run))
    print_results(results, is_dry_run)

    unit_keys = [result.detail for result in results if result.outcome in SUCCESSFUL_OUTCOMES]
    if should_publish and not is_dry_run:
        publication = run_async(directory_import.publish(unit_keys))
        typer.echo(
            f"Published {publication.changed_count} lesson(s); "
            f"{publication.incomplete_count} lack a file and remain drafts"
        )
    elif not is_dry_run and any(result.outcome == "added" for result in results):
        typer.echo("New lessons are drafts. Publish them in the console, or repeat with --publish.")
    if not results or len(unit_keys) < len(results):
        raise typer.Exit(1)
