import gzip
import zlib
from io import BytesIO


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
