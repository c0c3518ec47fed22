import typer

from todoku.cli import extract, operations, processes
from todoku.cli.preconditions import exit_on_outage
from todoku.guides import cli as guides

# Typer's own tracebacks can print local variables, which hold secrets and letter text.
app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
app.add_typer(processes.app)
app.add_typer(operations.app)
app.add_typer(extract.app)
app.add_typer(guides.app, name="guides")


@app.callback()
def handle_outages(context: typer.Context) -> None:
    """Runs and operates Todoku's server. Settings are environment variables."""
    context.with_resource(exit_on_outage())


if __name__ == "__main__":
    app()
