"""The editor's commands: `python -m todoku guides ...`."""

from collections import Counter
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from pathlib import Path
from typing import Annotated

import httpx
import typer
from sqlalchemy.orm import Session

from todoku.cli.preconditions import require_migrated_database
from todoku.database import create_database_engine, create_session_factory
from todoku.guides.freshness import check_guides
from todoku.guides.guide_files import InvalidGuidesError
from todoku.guides.publishing import DEFAULT_MAX_WITHDRAWALS, PublishOutcome, publish_guides
from todoku.japan_time import get_japan_date
from todoku.settings import DatabaseSettings, load_settings

DEFAULT_GUIDES_DIRECTORY = Path("guides")
SOURCE_TIMEOUT_SECONDS = 20
USER_AGENT = "Todoku guide checker"

app = typer.Typer(help="Publish the guides and check their sources.", no_args_is_help=True)


@app.command("publish")
def run_publish(
    directory: Annotated[
        Path, typer.Argument(help="Holds one <slug>.md for each guide.")
    ] = DEFAULT_GUIDES_DIRECTORY,
    max_withdrawals: Annotated[
        int, typer.Option(min=0, help="Refuse to withdraw more guides than this.")
    ] = DEFAULT_MAX_WITHDRAWALS,
) -> None:
    """Validate and publish every guide, or change nothing."""
    with _open_session() as session:
        try:
            outcomes = publish_guides(session, directory, datetime.now(UTC), max_withdrawals)
        except InvalidGuidesError as error:
            typer.echo(f"{error}\nNothing was published.", err=True)
            raise typer.Exit(1) from error
    for slug, outcome in outcomes.items():
        if outcome is not PublishOutcome.UNCHANGED:
            typer.echo(f"{slug}: {outcome}")
    outcome_counts = Counter(outcomes.values())
    typer.echo(", ".join(f"{outcome_counts[outcome]} {outcome}" for outcome in PublishOutcome))


@app.command("check")
def run_check() -> None:
    """List the published guides that need a review, and exit with 1 if there are any."""
    with (
        _open_session() as session,
        httpx.Client(timeout=SOURCE_TIMEOUT_SECONDS, headers={"User-Agent": USER_AGENT}) as client,
    ):
        findings = check_guides(session, client, get_japan_date(datetime.now(UTC)))
    for finding in findings:
        typer.echo(f"{finding.slug}: {finding.kind}: {finding.detail}")
    if findings:
        raise typer.Exit(1)
    typer.echo("No guide needs a review.")


@contextmanager
def _open_session() -> Iterator[Session]:
    settings = load_settings(DatabaseSettings)
    require_migrated_database(settings.database_url)
    engine = create_database_engine(settings.database_url)
    try:
        with create_session_factory(engine)() as session:
            yield session
    finally:
        engine.dispose()
