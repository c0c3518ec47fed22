from todoku.errors import AppleTokenInvalidError
from todoku.integrations.apple import AppleIdentity


def create_identity_token(nonce: str, email: str) -> str:
    return f"dev-apple:{nonce}:{email}"


class FakeAppleVerifier:
    def verify_identity_token(self, identity_token: str, nonce: str) -> AppleIdentity:
        email = identity_token.rpartition(":")[2]
        if identity_token != create_identity_token(nonce, email):
            raise AppleTokenInvalidError("identityToken is not dev-apple:<nonce>:<email>")
        return AppleIdentity(subject=f"dev-apple:{email}", verified_email=email)
