from fastapi import APIRouter, WebSocket

from havenline.accounts.sessions import authenticate_traveller
from havenline.realtime.connection import serve_socket
from havenline.staff.service import authenticate_staff

router = APIRouter()


@router.websocket("/realtime")
async def serve_traveller_socket(websocket: WebSocket) -> None:
    settings = websocket.app.state.settings
    await serve_socket(websocket, lambda db, token: authenticate_traveller(db, settings, token))


@router.websocket("/staff/realtime")
async def serve_staff_socket(websocket: WebSocket) -> None:
    await serve_socket(websocket, authenticate_staff)
