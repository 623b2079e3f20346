from sugi.sync.schemas import PushRejectedResponse, RecordRejection


class PushRejectedError(Exception):
    """Ends a push with 422. No record of the push is stored."""

    def __init__(self, rejections: list[RecordRejection]) -> None:
        message = f"The push was not stored: {len(rejections)} of its records were rejected."
        super().__init__(message)
        self.response = PushRejectedResponse(
            code="records_rejected", message=message, rejections=rejections
        )
