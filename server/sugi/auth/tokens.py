"""Signed tokens (JWT, HS256). The audience claim separates access tokens from setup tokens."""

from datetime import datetime, timedelta
from typing import ClassVar, TypeVar

from jose import JWTError, jwk, jwt
from pydantic import BaseModel, Field, ValidationError

from sugi.clock import get_current_time
from sugi.errors import ApiError, ErrorCode

ALGORITHM = "HS256"
RENEWAL_AGE = timedelta(days=1)


class Claims(BaseModel):
    audience: ClassVar[str]
    lifetime: ClassVar[timedelta]

    issued_at: datetime = Field(default_factory=get_current_time)


class AccessClaims(Claims):
    audience = "access"
    lifetime = timedelta(days=90)

    shop_id: str
    member_id: str
    device_id: str
    token_version: int


class SetupClaims(Claims):
    """Proof that an installation verified a phone number which has no shop."""

    audience = "setup"
    lifetime = timedelta(hours=1)

    phone: str
    installation_id: str
    device_name: str


ClaimsT = TypeVar("ClaimsT", bound=Claims)


class TokenCodec:
    def __init__(self, secret: str) -> None:
        self._key = jwk.construct(secret, ALGORITHM)

    def encode_token(self, claims: Claims) -> str:
        registered_claims = {"aud": claims.audience, "exp": claims.issued_at + claims.lifetime}
        return jwt.encode(claims.model_dump(mode="json") | registered_claims, self._key, ALGORITHM)

    def decode_token(self, token: str, claims_class: type[ClaimsT]) -> ClaimsT:
        try:
            payload = jwt.decode(token, self._key, [ALGORITHM], audience=claims_class.audience)
            return claims_class.model_validate(payload)
        except (JWTError, ValidationError) as error:
            message = f"The {claims_class.audience} token is invalid or expired."
            raise ApiError(ErrorCode.INVALID_TOKEN, message) from error

    def renew_token(self, claims: AccessClaims) -> str | None:
        """Return a token with a full lifetime, or None if `claims` are younger than RENEWAL_AGE."""
        current_time = get_current_time()
        if current_time - claims.issued_at < RENEWAL_AGE:
            return None
        return self.encode_token(claims.model_copy(update={"issued_at": current_time}))
