from sugi.schemas import FileId, Schema


class FileUploadResponse(Schema):
    file_id: FileId
