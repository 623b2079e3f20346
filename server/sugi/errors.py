"""Error codes of the API and the exception that carries one."""

from enum import StrEnum

from sugi.schemas import Schema


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalid_request"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    RATE_LIMITED = "rate_limited"
    RESEND_TOO_SOON = "resend_too_soon"
    CODE_INCORRECT = "code_incorrect"
    CODE_EXPIRED = "code_expired"
    CODE_ATTEMPTS_EXHAUSTED = "code_attempts_exhausted"
    SMS_SEND_FAILED = "sms_send_failed"
    MAIL_SEND_FAILED = "mail_send_failed"
    INVALID_IMAGE = "invalid_image"
    FILE_LIMIT_REACHED = "file_limit_reached"
    INVALID_TOKEN = "invalid_token"
    ACCESS_REVOKED = "access_revoked"
    FORBIDDEN = "forbidden"
    NOT_FOUND = "not_found"
    PHONE_IN_OTHER_SHOP = "phone_in_other_shop"
    SERVICE_UNAVAILABLE = "service_unavailable"


STATUS_BY_ERROR_CODE = {
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.RESEND_TOO_SOON: 429,
    ErrorCode.CODE_INCORRECT: 400,
    ErrorCode.CODE_EXPIRED: 400,
    ErrorCode.CODE_ATTEMPTS_EXHAUSTED: 400,
    ErrorCode.SMS_SEND_FAILED: 503,
    ErrorCode.MAIL_SEND_FAILED: 503,
    ErrorCode.INVALID_IMAGE: 422,
    ErrorCode.FILE_LIMIT_REACHED: 409,
    ErrorCode.INVALID_TOKEN: 401,
    ErrorCode.ACCESS_REVOKED: 401,
    ErrorCode.FORBIDDEN: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.PHONE_IN_OTHER_SHOP: 409,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}


class ErrorResponse(Schema):
    code: ErrorCode
    message: str
    remaining_attempts: int | None
    retry_after_seconds: int | None


class ApiError(Exception):
    """Ends a request with an ErrorResponse and the HTTP status of `code`."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        remaining_attempts: int | None = None,
        retry_after_seconds: int | None = None,
    ) -> None:
        super().__init__(message)
        self.response = ErrorResponse(
            code=code,
            message=message,
            remaining_attempts=remaining_attempts,
            retry_after_seconds=retry_after_seconds,
        )
