"""One socket's lifecycle: authentication, then a reader and a writer until either side closes."""

import asyncio
from collections.abc import Awaitable, Callable
from contextlib import suppress
from functools import partial

from asyncpg import PostgresError
from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.accounts.sessions import Traveller
from havenline.core.error_handlers import convert_error
from havenline.core.errors import ApiError, UnauthorizedError, describe_validation_errors
from havenline.messages.schemas import StaffMessageCreate
from havenline.messages.service import send_staff_message, send_traveller_message
from havenline.realtime.hub import Principal, Subscriber
from havenline.realtime.listener import ChangeListener
from havenline.realtime.schemas import (
    AuthenticateFrame,
    ClientFrame,
    ErrorFrame,
    MessageSendFrame,
    PingFrame,
    PongFrame,
    ReadyFrame,
    SocketMessageCreate,
)

AUTHENTICATION_TIMEOUT_SECONDS = 5.0
SEND_TIMEOUT_SECONDS = 15.0
# A refused socket closes with 4000 plus the HTTP status of the refusal: 4401, 4403, 4503, ....
APPLICATION_CLOSE_CODE_BASE = 4000
DATABASE_ERRORS = (SQLAlchemyError, PostgresError, OSError)

Authenticator = Callable[[AsyncSession, str], Awaitable[Principal]]


async def receive_frame(websocket: WebSocket) -> ClientFrame:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    try:
        return ClientFrame.model_validate_json(message.get("text") or message.get("bytes") or "")
    except ValidationError as error:
        cause = describe_validation_errors(error.errors())
        raise ApiError(422, "validation_error", cause) from error


async def receive_token(websocket: WebSocket) -> str:
    frame = (await receive_frame(websocket)).root
    if not isinstance(frame, AuthenticateFrame):
        raise UnauthorizedError
    return frame.data.token


async def authenticate_socket(
    websocket: WebSocket, authenticator: Authenticator, token: str
) -> Principal:
    # `ready` guarantees delivery of every later change, which requires an active LISTEN.
    await websocket.app.state.change_listener.is_listening.wait()
    async with websocket.app.state.session_factory.begin() as db:
        return await authenticator(db, token)


async def store_sent_message(
    db: AsyncSession, sender: Principal, values: SocketMessageCreate
) -> None:
    """The sender's confirmation is the `message:new` frame that the insert trigger causes."""
    if isinstance(sender, Traveller):
        await send_traveller_message(db, sender.user_id, values)
    elif values.thread_id is None:
        raise ApiError(422, "validation_error", "threadId is required on a staff socket.")
    else:
        reply = StaffMessageCreate(id=values.id, body=values.body, severity=values.severity)
        await send_staff_message(db, sender, values.thread_id, reply)


async def read_frames(websocket: WebSocket, subscriber: Subscriber) -> None:
    while True:
        try:
            frame = (await receive_frame(websocket)).root
            if isinstance(frame, PingFrame):
                subscriber.enqueue_frame(PongFrame().model_dump_json())
            elif isinstance(frame, MessageSendFrame):
                async with websocket.app.state.session_factory.begin() as db:
                    await store_sent_message(db, subscriber.principal, frame.data)
        except (ApiError, *DATABASE_ERRORS) as error:
            subscriber.enqueue_frame(ErrorFrame(data=convert_error(error)).model_dump_json())


async def write_frames(websocket: WebSocket, subscriber: Subscriber) -> None:
    while True:
        frame = await subscriber.frames.get()
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            await websocket.send_text(frame)


async def exchange_frames(
    websocket: WebSocket,
    principal: Principal,
    authenticate_token: Callable[[], Awaitable[Principal]],
) -> None:
    """Return when the hub asks for the socket to close. Raise what the reader or writer raises."""
    listener: ChangeListener = websocket.app.state.change_listener
    with listener.hub.register_subscriber(principal) as subscriber:
        if not listener.is_listening.is_set():
            return
        subscriber.enqueue_frame(ReadyFrame().model_dump_json())
        # The hub misses a revocation between the first authentication and the registration.
        await authenticate_token()
        futures = [
            asyncio.create_task(read_frames(websocket, subscriber)),
            asyncio.create_task(write_frames(websocket, subscriber)),
            subscriber.close_request,
        ]
        try:
            await asyncio.wait(futures, return_when=asyncio.FIRST_COMPLETED)
            await asyncio.gather(*(future for future in futures if future.done()))
        finally:
            # A failed task references this frame. The cycle would last until a full collection.
            while futures:
                futures.pop().cancel()


async def close_socket(websocket: WebSocket, code: int, reason: str) -> None:
    # The client can disconnect at the same moment, or have stopped reading.
    with suppress(WebSocketDisconnect, RuntimeError, TimeoutError):
        await asyncio.wait_for(websocket.close(code, reason), SEND_TIMEOUT_SECONDS)


async def serve_socket(websocket: WebSocket, authenticator: Authenticator) -> None:
    await websocket.accept()
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            token = await receive_token(websocket)
            authenticate_token = partial(authenticate_socket, websocket, authenticator, token)
            principal = await authenticate_token()
        await exchange_frames(websocket, principal, authenticate_token)
    except WebSocketDisconnect:
        return
    except TimeoutError:
        await close_socket(websocket, status.WS_1008_POLICY_VIOLATION, "timeout")
    except (ApiError, *DATABASE_ERRORS) as cause:
        error = convert_error(cause)
        await close_socket(websocket, APPLICATION_CLOSE_CODE_BASE + error.status_code, error.code)
    else:
        await close_socket(websocket, status.WS_1013_TRY_AGAIN_LATER, "reconnect")
