"""Translation of exceptions to JSON responses."""

import logging

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from sugi.database import TRANSIENT_DATABASE_ERRORS
from sugi.errors import STATUS_BY_ERROR_CODE, ApiError, ErrorCode
from sugi.sync.errors import PushRejectedError

logger = logging.getLogger(__name__)

ERROR_CODE_BY_HTTP_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.NOT_FOUND,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}
MAX_MESSAGE_LENGTH = 300


def build_error_response(error: ApiError) -> Response:
    body = error.response
    response = JSONResponse(body.model_dump(), STATUS_BY_ERROR_CODE[body.code])
    if body.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(body.retry_after_seconds)
    if response.status_code == 401:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> Response:
        return build_error_response(error)

    @app.exception_handler(PushRejectedError)
    async def handle_rejected_push(request: Request, error: PushRejectedError) -> Response:
        return JSONResponse(error.response.model_dump(), 422)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(request: Request, error: RequestValidationError) -> Response:
        first_error = error.errors()[0]
        location = ".".join(str(part) for part in first_error["loc"])
        message = f"{location!a}: {first_error['msg']}"[:MAX_MESSAGE_LENGTH]
        return build_error_response(ApiError(ErrorCode.INVALID_REQUEST, message))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(request: Request, error: HTTPException) -> Response:
        code = ERROR_CODE_BY_HTTP_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        return build_error_response(ApiError(code, error.detail))

    async def handle_database_error(request: Request, error: Exception) -> Response:
        logger.warning("Database request failed: %s", error)
        return build_error_response(
            ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable.")
        )

    for error_class in TRANSIENT_DATABASE_ERRORS:
        app.add_exception_handler(error_class, handle_database_error)
