REGISTRATION = {"email": "trader@example.com", "password": "correct horse", "timezone": "Europe/London"}


def register_client(create_client, **overrides):
    client = create_client()
    response = client.post("/auth/register", json=REGISTRATION | overrides).raise_for_status()
    client.headers["Authorization"] = f"Bearer {response.json()['token']}"
    return client
