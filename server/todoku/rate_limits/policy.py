"""How often each costly or guessable request may be made."""

from dataclasses import dataclass
from datetime import timedelta
from typing import NamedTuple


class RateLimit(NamedTuple):
    name: str
    max_hit_count: int
    window: timedelta


@dataclass(frozen=True)
class RateLimitPolicy:
    codes_per_address: list[RateLimit]
    codes_per_client: list[RateLimit]
    sign_ins_per_client: list[RateLimit]
    uploads_per_account: list[RateLimit]


PRODUCTION_RATE_LIMITS = RateLimitPolicy(
    codes_per_address=[
        RateLimit("codes_per_address", 5, timedelta(minutes=15)),
        RateLimit("daily_codes_per_address", 20, timedelta(days=1)),
    ],
    # A school, a dormitory or a mobile carrier puts many users behind one IP address.
    codes_per_client=[RateLimit("codes_per_client", 60, timedelta(hours=1))],
    sign_ins_per_client=[RateLimit("sign_ins_per_client", 120, timedelta(hours=1))],
    # Failed and canceled scans use no quota, so this limit is what bounds their cost.
    uploads_per_account=[RateLimit("uploads_per_account", 120, timedelta(hours=1))],
)
