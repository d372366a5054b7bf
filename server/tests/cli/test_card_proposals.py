from tests.support.host import receive_frame


def test_proposal_from_a_subdirectory_reaches_the_socket(
    host, project_id, run_moggy, project_directory
):
    (project_directory / "src").mkdir()

    with host.client.websocket_connect("/events") as socket:
        run_moggy("card", "propose", "Add an index", cwd=project_directory / "src")
        card = receive_frame(socket, "card.updated")["card"]

    assert (card["title"], card["state"], card["createdBy"]) == (
        "Add an index",
        "proposed",
        "agent",
    )


def test_title_may_start_with_a_dash(host, project_id, run_moggy, project_directory):
    run_moggy("card", "propose", "-v is ignored", cwd=project_directory)

    assert host.client.get("/projects").json()["attentionCards"][0]["title"] == "-v is ignored"


def test_proposal_outside_a_project_says_how_to_add_one(run_moggy):
    assert "moggy project add" in run_moggy("card", "propose", "Add an index").stderr


def test_long_title_is_refused_with_its_limit(run_moggy):
    assert "at most 120 characters" in run_moggy("card", "propose", "x" * 121).stderr
