from tests.support.host import receive_frame
from tests.support.polling import wait_until


def list_project_names(host):
    return [project["name"] for project in host.client.get("/projects").json()["projects"]]


def test_added_project_is_listed_before_the_first_serve(run_moggy, project_directory):
    run_moggy("project", "add", ".", cwd=project_directory)

    assert str(project_directory) in run_moggy("project", "list").stdout


def test_running_host_announces_an_added_project(host, run_moggy, project_directory):
    with host.client.websocket_connect("/events") as socket:
        run_moggy("project", "add", project_directory)
        receive_frame(socket, "projects.changed")

    assert list_project_names(host) == ["billing-api"]


def test_adding_a_directory_twice_keeps_one_project(host, project_id, run_moggy, project_directory):
    run_moggy("project", "add", f"{project_directory}/")

    assert list_project_names(host) == ["billing-api"]


def test_missing_directory_is_named(run_moggy, tmp_path):
    result = run_moggy("project", "add", "missing")

    assert result.stderr == f"Error: {tmp_path}/missing is not a directory.\n"


def test_unknown_agent_is_named(run_moggy, project_directory):
    result = run_moggy("project", "add", project_directory, "--agent", "nobody")

    assert "No agent is named 'nobody'" in result.stderr


def test_remove_keeps_a_project_with_cards_unless_confirmed(host, project_id, run_moggy):
    host.create_card(project_id)

    run_moggy("project", "remove", "billing-api", standard_input="n\n")

    assert list_project_names(host) == ["billing-api"]


def test_confirmed_remove_deletes_the_project(host, project_id, run_moggy):
    host.create_card(project_id)

    run_moggy("project", "remove", "billing-api", "--yes")

    assert list_project_names(host) == []


def test_remove_refuses_while_a_card_runs(host, project_id, run_moggy):
    host.wait_for_card(host.approve_new_card(project_id), state="in_progress")

    assert "Cancel it first" in run_moggy("project", "remove", "billing-api", "--yes").stderr


def test_running_host_stops_serving_the_files_of_a_removed_project(host, project_id, run_moggy):
    def list_files():
        return host.client.get("/files", params={"projectId": project_id})

    list_files().raise_for_status()

    run_moggy("project", "remove", "billing-api", "--yes")

    wait_until(lambda: list_files().is_error)
    assert list_files().json()["code"] == "project_not_found"
