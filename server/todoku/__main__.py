import typer
from sqlalchemy.exc import OperationalError

from todoku.cli import extract, operations, processes
from todoku.guides import cli as guides

# Typer's own tracebacks can print local variables, which hold secrets and letter text.
app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
app.add_typer(processes.app)
app.add_typer(operations.app)
app.add_typer(extract.app)
app.add_typer(guides.app, name="guides")

if __name__ == "__main__":
    try:
        app()
    except OperationalError as error:
        raise SystemExit(f"The database at DATABASE_URL is unavailable: {error.orig}") from None
