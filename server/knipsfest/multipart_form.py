"""Parses uploads with the `multipart` package. Werkzeug's parser needs several times the CPU for a photo."""

from typing import IO

import multipart  # type: ignore[import-untyped]  # The package has no py.typed marker.
from flask import Request
from werkzeug.datastructures import FileStorage, MultiDict
from werkzeug.exceptions import BadRequest, RequestEntityTooLarge
from werkzeug.formparser import FormDataParser

# The app's photos take about 1 MB, so they arrive in a few reads and stay in memory. Larger ones are spooled to disk.
READ_BYTE_COUNT = 1024 * 1024
MAX_IN_MEMORY_BYTE_COUNT = 2 * 1024 * 1024


class MultipartFormParser(FormDataParser):
    def parse(
        self, stream: IO[bytes], mimetype: str, content_length: int | None, options: dict[str, str] | None = None
    ) -> tuple[IO[bytes], MultiDict[str, str], MultiDict[str, FileStorage]]:
        if mimetype != "multipart/form-data":
            return super().parse(stream, mimetype, content_length, options)
        boundary = (options or {}).get("boundary", "")
        parser = multipart.MultipartParser(
            stream, boundary, buffer_size=READ_BYTE_COUNT, spool_limit=MAX_IN_MEMORY_BYTE_COUNT
        )
        try:
            parts = parser.parts()
            fields = [(part.name, self._read_text(part)) for part in parts if part.filename is None]
        except multipart.ParserLimitReached as error:
            raise RequestEntityTooLarge from error
        except ValueError as error:
            raise BadRequest from error
        files = [(part.name, FileStorage(part.file, part.filename)) for part in parts if part.filename is not None]
        return stream, MultiDict(fields), MultiDict(files)

    def _read_text(self, part: multipart.MultipartPart) -> str:
        if self.max_form_memory_size is not None and part.size > self.max_form_memory_size:
            raise RequestEntityTooLarge
        return str(part.value)


class MultipartFormRequest(Request):
    form_data_parser_class = MultipartFormParser
