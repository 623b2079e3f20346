import asyncio
from typing import Annotated

from fastapi import APIRouter, Path, Response, UploadFile

from sugi.auth.dependencies import CallerDependency, OwnerDependency
from sugi.dependencies import ResourcesDependency
from sugi.errors import ApiError, ErrorCode
from sugi.files import store
from sugi.files.images import get_media_type, validate_image
from sugi.files.schemas import FileUploadResponse
from sugi.schemas import FileId
from sugi.storage import get_file_directory

# Files are never deleted, because old bills print them.
MAX_FILE_COUNT = 100
DOWNLOAD_HEADERS = {"Cache-Control": "private", "X-Content-Type-Options": "nosniff"}

router = APIRouter(prefix="/files", tags=["files"])


@router.post("")
async def upload_file(
    file: UploadFile, owner: OwnerDependency, resources: ResourcesDependency
) -> FileUploadResponse:
    content = await file.read()
    await asyncio.to_thread(validate_image, content)
    file_id = store.compute_file_id(content)
    directory = get_file_directory(resources.settings, owner.shop_id)
    stored_paths = await asyncio.to_thread(store.list_files, directory)
    if len(stored_paths) >= MAX_FILE_COUNT and directory / file_id not in stored_paths:
        raise ApiError(ErrorCode.FILE_LIMIT_REACHED, f"The shop has {MAX_FILE_COUNT} files.")
    await store.write_file(directory, content)
    return FileUploadResponse(file_id=file_id)


@router.get("")
async def list_file_ids(caller: CallerDependency, resources: ResourcesDependency) -> list[FileId]:
    directory = get_file_directory(resources.settings, caller.shop_id)
    return [path.name for path in await asyncio.to_thread(store.list_files, directory)]


@router.get(
    "/{fileId}",
    response_class=Response,
    responses={200: {"content": {"image/png": {}, "image/jpeg": {}}}},
)
async def download_file(
    file_id: Annotated[FileId, Path(alias="fileId")],
    caller: CallerDependency,
    resources: ResourcesDependency,
) -> Response:
    directory = get_file_directory(resources.settings, caller.shop_id)
    try:
        content = await store.read_file(directory, file_id)
    except FileNotFoundError as error:
        raise ApiError(ErrorCode.NOT_FOUND, f"The shop has no file {file_id}.") from error
    return Response(content, media_type=get_media_type(content), headers=DOWNLOAD_HEADERS)
