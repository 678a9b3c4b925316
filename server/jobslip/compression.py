"""Compresses large JSON responses.

Uncompressed, a full pull page would not reach a phone on a slow link within its timeout.
Starlette's `GZipMiddleware` is tied to zlib, which takes four times as long as ISA-L.
"""

import asyncio

from isal import igzip
from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MIN_COMPRESSED_BODY_BYTES = 16 * 1024
COMPRESSION_LEVEL = 1


class CompressionMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or "gzip" not in Headers(scope=scope).get("accept-encoding", ""):
            return await self.app(scope, receive, send)

        # Buffered until the compressed length is known. A JSON body arrives as one message.
        start_message: Message | None = None

        async def send_compressed(message: Message) -> None:
            nonlocal start_message
            if message["type"] == "http.response.start" and _is_large_json(message):
                start_message = message
            elif start_message is None:
                await send(message)
            else:
                body = await asyncio.to_thread(igzip.compress, message["body"], COMPRESSION_LEVEL)
                headers = MutableHeaders(scope=start_message)
                headers.update({"content-encoding": "gzip", "content-length": str(len(body))})
                headers.add_vary_header("Accept-Encoding")
                await send(start_message)
                await send({**message, "body": body})

        return await self.app(scope, receive, send_compressed)


def _is_large_json(start_message: Message) -> bool:
    headers = Headers(raw=start_message["headers"])
    return (
        headers.get("content-type") == "application/json"
        and int(headers.get("content-length", 0)) >= MIN_COMPRESSED_BODY_BYTES
    )
