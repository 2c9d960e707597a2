from app.engines.alerts.types import AlertType
from app.features.inbox.service import Message, deliver_messages
from tests.alerts.support import list_items, run_scheduler


def deliver_titles(runtime, user, *titles):
    with runtime.open_context() as context:
        deliver_messages(context, [Message(user, AlertType.PRICE, title, title, "Body") for title in titles])
    runtime.job_queue.run_pending(runtime)


def list_subjects(runtime):
    return [email.subject for email in runtime.providers.email_sender.sent]


def count_unread_items(client):
    return client.get("/inbox/status").json()["unreadCount"]


def test_message_is_emailed_once(runtime, pro_user):
    deliver_titles(runtime, pro_user, "A")
    deliver_titles(runtime, pro_user, "A", "B")
    assert list_subjects(runtime) == ["A", "B"]


def test_unverified_address_gets_no_email(runtime, user, client):
    deliver_titles(runtime, user, "A")
    assert (count_unread_items(client), list_subjects(runtime)) == (1, [])


def test_email_can_be_turned_off(runtime, pro_user, pro_client):
    pro_client.put("/inbox/settings", json={"isEmailEnabled": False})
    deliver_titles(runtime, pro_user, "A")
    assert (count_unread_items(pro_client), list_subjects(runtime)) == (1, [])


def test_message_reaches_an_open_socket(runtime, pro_user, pro_client):
    with pro_client.websocket_connect("/live") as socket:
        socket.send_json({"type": "authenticate", "token": pro_client.headers["Authorization"].split()[1]})
        socket.receive_json()
        deliver_titles(runtime, pro_user, "A")
        message = socket.receive_json()
    assert message == {"type": "inboxItem", "payload": list_items(pro_client, "price")[0]}


def test_pages_run_from_newest_to_oldest(runtime, pro_user, pro_client):
    deliver_titles(runtime, pro_user, "A", "B", "C")
    first = pro_client.get("/inbox", params={"limit": 2}).json()
    second = pro_client.get("/inbox", params={"cursor": first["nextCursor"]}).json()
    assert [item["title"] for item in first["items"] + second["items"]] == ["C", "B", "A"]


def test_one_item_is_marked_read(runtime, pro_user, pro_client):
    deliver_titles(runtime, pro_user, "A", "B")
    pro_client.post("/inbox/read", json={"itemId": list_items(pro_client, "price")[0]["id"]})
    assert count_unread_items(pro_client) == 1


def test_marking_all_read_affects_only_the_caller(runtime, user, client, pro_user, pro_client):
    for recipient in (user, pro_user):
        deliver_titles(runtime, recipient, "A", "B")
    client.post("/inbox/read", json={})
    assert (count_unread_items(client), count_unread_items(pro_client)) == (0, 2)


def test_another_users_briefing_is_not_found(runtime, client, pro_client):
    run_scheduler(runtime, "2026-03-05T13:00")
    [item] = list_items(pro_client, "briefing")
    assert client.get(f"/inbox/{item['id']}/briefing").status_code == 404
