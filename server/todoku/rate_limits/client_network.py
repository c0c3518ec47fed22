"""Identifies the client of a request that has no session."""

from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request

# One subscriber controls every address under a prefix of this length.
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


async def get_client_network(request: Request) -> str:
    """Return the client's IPv4 address or IPv6 prefix."""
    host = request.client.host if request.client else ""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    prefix = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or prefix)


ClientNetwork = Annotated[str, Depends(get_client_network)]
