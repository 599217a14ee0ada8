from typing import Annotated

import typer

from keviut.accounts import service
from keviut.accounts.schemas import normalize_account_email
from keviut.connections import run_in_transaction

EmailArgument = Annotated[str, typer.Argument(parser=normalize_account_email, metavar="EMAIL")]

editor_commands = typer.Typer(help="Manage who can sign in to the console.", no_args_is_help=True)
commands = typer.Typer()
commands.add_typer(editor_commands, name="editors")


@editor_commands.command("grant")
def grant_editor(email: EmailArgument) -> None:
    """Give EMAIL the editor role, creating its account if needed."""
    run_in_transaction(lambda session: service.grant_editor_role(session, email))
    typer.echo(f"Granted the editor role to {email}")


@editor_commands.command("revoke")
def revoke_editor(email: EmailArgument) -> None:
    """Remove the editor role from EMAIL and end its console sessions."""
    run_in_transaction(lambda session: service.revoke_editor_role(session, email))
    typer.echo(f"Revoked the editor role of {email}")


@editor_commands.command("list")
def list_editors() -> None:
    """Print the address of each editor."""
    for email in run_in_transaction(service.list_editor_emails):
        typer.echo(email)
