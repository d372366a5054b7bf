from moggy.request_limits import MAX_REQUEST_BYTES


def test_oversized_body_is_refused_with_an_error_body(host):
    response = host.client.post("/pair", content=b" " * (MAX_REQUEST_BYTES + 1))

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")


def test_oversized_chunked_body_is_refused(host):
    chunks = iter([b" " * MAX_REQUEST_BYTES, b" "])

    assert host.client.post("/pair", content=chunks).status_code == 413


def test_large_response_is_compressed(host, project_id):
    host.create_card(project_id, description="x" * 4000)

    response = host.client.get("/cards", params={"projectId": project_id})

    assert response.headers["Content-Encoding"] == "gzip"
