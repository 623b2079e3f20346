from fastapi import APIRouter, Request

from sugi.auth import otp, service
from sugi.auth.schemas import OtpRequest, OtpRequestResponse, OtpVerifyRequest, SignInResponse
from sugi.dependencies import ResourcesDependency, SessionDependency

router = APIRouter(prefix="/auth/otp", tags=["auth"])


@router.post("/request")
async def request_otp(
    body: OtpRequest, request: Request, session: SessionDependency, resources: ResourcesDependency
) -> OtpRequestResponse:
    await otp.send_code(
        session,
        settings=resources.settings,
        sms_sender=resources.sms_sender,
        phone=body.phone,
        client_address=request.client.host if request.client else "unknown",
    )
    return OtpRequestResponse(
        resend_after_seconds=resources.settings.otp_resend_after_seconds,
        expires_in_seconds=int(otp.CODE_LIFETIME.total_seconds()),
    )


@router.post("/verify")
async def verify_otp(
    body: OtpVerifyRequest, session: SessionDependency, resources: ResourcesDependency
) -> SignInResponse:
    await otp.consume_code(session, phone=body.phone, code=body.code)
    response = await service.sign_in_phone(session, token_codec=resources.token_codec, request=body)
    await session.commit()
    return response
