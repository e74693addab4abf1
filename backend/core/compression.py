import gzip
import zlib
from io import BytesIO

GZIP_SIGNATURE = b"\x1f\x8b"


class DecompressionError(Exception):
    pass


def decompress_gzip(content: bytes, *, max_bytes: int) -> bytes:
    """Never holds more than `max_bytes` of output, whatever the compression ratio."""
    try:
        decompressed = gzip.GzipFile(fileobj=BytesIO(content)).read(max_bytes + 1)
    except (EOFError, gzip.BadGzipFile, zlib.error) as error:
        raise DecompressionError("The gzip data is damaged or incomplete.") from error
    if len(decompressed) > max_bytes:
        raise DecompressionError(f"The decompressed content exceeds {max_bytes} bytes.")
    return decompressed


def decompress_if_gzipped(content: bytes, *, max_bytes: int) -> bytes:
    is_gzipped = content.startswith(GZIP_SIGNATURE)
    return decompress_gzip(content, max_bytes=max_bytes) if is_gzipped else content
