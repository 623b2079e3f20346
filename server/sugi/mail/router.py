from fastapi import APIRouter
from sqlalchemy import delete

from sugi.auth import otp
from sugi.auth.dependencies import OwnerDependency
from sugi.auth.schemas import OtpRequestResponse
from sugi.dependencies import ClientAddressDependency, ResourcesDependency, SessionDependency
from sugi.errors import ErrorCode
from sugi.mail import messages
from sugi.mail.models import MailAddressRow
from sugi.mail.schemas import MailCodeRequest, MailVerifyRequest
from sugi.shops.changes import lock_shop

router = APIRouter(prefix="/mail-address", tags=["mail"])


@router.post("/request")
async def request_mail_code(
    body: MailCodeRequest,
    client_address: ClientAddressDependency,
    owner: OwnerDependency,
    session: SessionDependency,
    resources: ResourcesDependency,
) -> OtpRequestResponse:
    async def deliver_code(code: str) -> None:
        await resources.mail_sender.send_mail(
            recipient=body.address,
            subject=messages.CODE_SUBJECT,
            text=messages.CODE_TEXT.format(code=code),
        )

    return await otp.send_code(
        session,
        settings=resources.settings,
        recipient=body.address.lower(),
        client_address=client_address,
        deliver_code=deliver_code,
        failure_code=ErrorCode.MAIL_SEND_FAILED,
    )


@router.post("/verify", status_code=204)
async def verify_mail_code(
    body: MailVerifyRequest, owner: OwnerDependency, session: SessionDependency
) -> None:
    await otp.consume_code(session, recipient=body.address.lower(), code=body.code)
    await lock_shop(session, owner.shop_id)
    await session.merge(
        MailAddressRow(shop_id=owner.shop_id, address=body.address, last_sent_month=None)
    )
    await session.commit()


@router.delete("", status_code=204)
async def remove_mail_address(owner: OwnerDependency, session: SessionDependency) -> None:
    await session.execute(delete(MailAddressRow).where(MailAddressRow.shop_id == owner.shop_id))
    await session.commit()
