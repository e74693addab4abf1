import hashlib

from rest_framework.renderers import JSONRenderer

DIGEST_BYTES = 8


def compute_digest(content: bytes) -> str:
    return hashlib.blake2b(content, digest_size=DIGEST_BYTES).hexdigest()


def compute_json_digest(payload: object) -> str:
    return compute_digest(JSONRenderer().render(payload))
