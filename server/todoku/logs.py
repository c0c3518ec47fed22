"""Logging that keeps letter text, addresses, codes and tokens out of the output."""

import logging
import traceback

import psycopg

from todoku.errors import MailUnavailableError, ServiceUnavailableError
from todoku.extraction.extractor import ExtractionError

# Any other message may quote its input, as those of pydantic, int() and constraint violations do.
ERRORS_WITH_SAFE_MESSAGES = (
    ExtractionError,
    MailUnavailableError,
    OSError,
    ServiceUnavailableError,
    psycopg.OperationalError,
)


def configure_logging() -> None:
    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(levelname)s %(name)s %(message)s")


def log_exception(logger: logging.Logger, description: str, error: BaseException) -> None:
    """Log the types and stack frames of `error` and its causes, without unsafe messages."""
    sections = [format_exception(link) for link in list_exception_chain(error)]
    logger.error("%s\n%s", description, "Caused by ".join(sections).rstrip())


def list_exception_chain(error: BaseException) -> list[BaseException]:
    chain = [error]
    while (cause := chain[-1].__cause__ or chain[-1].__context__) and cause not in chain:
        chain.append(cause)
    return chain


def format_exception(error: BaseException) -> str:
    message = str(error) if isinstance(error, ERRORS_WITH_SAFE_MESSAGES) else "(message withheld)"
    frames = "".join(traceback.format_tb(error.__traceback__))
    return f"{type(error).__module__}.{type(error).__qualname__}: {message}\n{frames}"
