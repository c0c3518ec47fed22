import json

from websockets.sync.client import connect

from tests.support.api import get_token, scan_document


def test_status_socket_is_not_logged_with_its_client_address(deployment):
    client = deployment.start_api()
    path = f"/documents/{scan_document(client)['id']}/status"

    with connect(str(client.base_url.copy_with(scheme="ws", path=path)), proxy=None) as socket:
        socket.send(json.dumps({"token": get_token(client)}))
        socket.recv()
        host, port = socket.local_address

    assert f"{host}:{port}" not in deployment.read_log()
