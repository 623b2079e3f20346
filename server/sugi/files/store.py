"""A shop's uploaded files, each named by the SHA-256 of its content."""

import asyncio
import hashlib
from pathlib import Path

import aiofiles
import aiofiles.os

from sugi.database import generate_id
from sugi.storage import publish_file

FILE_NAME_GLOB = "[0-9a-f]" * 64


def compute_file_id(content: bytes) -> str:
    return hashlib.sha256(content).hexdigest()


def list_files(directory: Path) -> list[Path]:
    return sorted(directory.glob(FILE_NAME_GLOB))


async def write_file(directory: Path, content: bytes) -> None:
    await aiofiles.os.makedirs(directory, exist_ok=True)
    temporary_path = directory / f"{generate_id()}.incomplete"
    async with aiofiles.open(temporary_path, "wb") as file:
        await file.write(content)
    await asyncio.to_thread(publish_file, temporary_path, directory / compute_file_id(content))


async def read_file(directory: Path, file_id: str) -> bytes:
    async with aiofiles.open(directory / file_id, "rb") as file:
        return await file.read()
