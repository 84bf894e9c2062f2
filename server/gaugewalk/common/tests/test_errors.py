def test_validation_error_names_the_field(anonymous_client):
    response = anonymous_client.post("/auth/login", {"email": "not an address", "password": "x"})

    assert response.status_code == 400
    assert response.json() == {"code": "invalid", "message": "Enter a valid email address.", "field": "email"}


def test_malformed_json_has_the_error_shape(anonymous_client):
    response = anonymous_client.post("/auth/login", "{", content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (400, "parse_error")


def test_unknown_path_has_the_error_shape(anonymous_client):
    response = anonymous_client.get("/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_cursor_of_another_list_is_not_found(create_client, admin, tech):
    client = create_client(admin)
    next_url = client.get("/users?page_size=1").json()["next"]

    assert client.get(next_url.replace("/users", "/notifications")).status_code == 404
