from fastapi import APIRouter

from sugi.auth import otp, service
from sugi.auth.schemas import OtpRequest, OtpRequestResponse, OtpVerifyRequest, SignInResponse
from sugi.dependencies import ClientAddressDependency, ResourcesDependency, SessionDependency
from sugi.errors import ErrorCode

SMS_TEMPLATE = "सुगी कोड / Sugi code: {code}"

router = APIRouter(prefix="/auth/otp", tags=["auth"])


@router.post("/request")
async def request_otp(
    body: OtpRequest,
    client_address: ClientAddressDependency,
    session: SessionDependency,
    resources: ResourcesDependency,
) -> OtpRequestResponse:
    async def deliver_code(code: str) -> None:
        await resources.sms_sender.send_sms(phone=body.phone, text=SMS_TEMPLATE.format(code=code))

    return await otp.send_code(
        session,
        settings=resources.settings,
        recipient=body.phone,
        client_address=client_address,
        deliver_code=deliver_code,
        failure_code=ErrorCode.SMS_SEND_FAILED,
    )


@router.post("/verify")
async def verify_otp(
    body: OtpVerifyRequest, session: SessionDependency, resources: ResourcesDependency
) -> SignInResponse:
    await otp.consume_code(session, recipient=body.phone, code=body.code)
    response = await service.sign_in_phone(session, token_codec=resources.token_codec, request=body)
    await session.commit()
    return response
