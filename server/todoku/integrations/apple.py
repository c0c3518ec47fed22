"""Verification of the identity tokens of Sign in with Apple."""

import hashlib
from dataclasses import dataclass
from typing import Protocol

import jwt

from todoku.errors import AppleTokenInvalidError, ServiceUnavailableError

APPLE_ISSUER = "https://appleid.apple.com"
KEYS_TIMEOUT_SECONDS = 5
CLOCK_SKEW_SECONDS = 30


@dataclass(frozen=True)
class AppleIdentity:
    subject: str
    verified_email: str | None


class AppleVerifier(Protocol):
    def verify_identity_token(self, identity_token: str, nonce: str) -> AppleIdentity:
        """Raise `AppleTokenInvalidError` unless Apple issued the token for this app and `nonce`."""
        ...


class AppleKeyVerifier:
    """Checks tokens against the public keys at `keys_url`."""

    def __init__(self, bundle_id: str, keys_url: str) -> None:
        self._bundle_id = bundle_id
        self._key_client = jwt.PyJWKClient(keys_url, timeout=KEYS_TIMEOUT_SECONDS)

    def verify_identity_token(self, identity_token: str, nonce: str) -> AppleIdentity:
        try:
            claims = jwt.decode(
                identity_token,
                self._key_client.get_signing_key_from_jwt(identity_token),
                algorithms=["RS256"],
                audience=self._bundle_id,
                issuer=APPLE_ISSUER,
                leeway=CLOCK_SKEW_SECONDS,
                options={"require": ["exp", "sub", "nonce"]},
            )
        except jwt.PyJWKClientConnectionError as error:
            raise ServiceUnavailableError("Apple's public keys are unreachable") from error
        except jwt.PyJWTError as error:
            raise AppleTokenInvalidError(f"identityToken: {type(error).__name__}") from error

        if claims["nonce"] != hashlib.sha256(nonce.encode()).hexdigest():
            raise AppleTokenInvalidError("identityToken was issued for another nonce")
        # Apple sends this claim as either a Boolean or a string.
        is_email_verified = claims.get("email_verified") in (True, "true")
        return AppleIdentity(claims["sub"], claims.get("email") if is_email_verified else None)
