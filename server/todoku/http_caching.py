"""Cache headers and conditional requests."""

from fastapi import Response

# A phone's HTTP cache would keep an account's data after sign-out or deletion.
NO_STORE_HEADERS = {"Cache-Control": "no-store"}


async def forbid_caching(response: Response) -> None:
    response.headers.update(NO_STORE_HEADERS)


def matches_etag(if_none_match: str | None, etag: str) -> bool:
    """Compare weakly, because a proxy that compresses a response marks its ETag as weak."""
    client_etags = (if_none_match or "").split(",")
    return etag.removeprefix("W/") in {tag.strip().removeprefix("W/") for tag in client_etags}
