import psutil
import pytest

from moggy.agents.models import RunStatus
from moggy.agents.queries import find_latest_run
from moggy.cards.states import CardAction
from tests.support.host import receive_frame
from tests.support.polling import wait_until
from tests.terminal.viewer import PROMPT


def list_tabs(host, project_id):
    response = host.client.get("/terminal/tabs", params={"projectId": project_id})
    return response.raise_for_status().json()["tabs"]


def start_agent(host, project_id, viewer):
    card = host.approve_new_card(project_id)
    return card, viewer.wait_for_tabs(lambda tabs: len(tabs) == 2)[1]


def test_a_project_starts_with_an_open_main_tab(host, project_id):
    [tab] = list_tabs(host, project_id)

    assert (tab["kind"], tab["title"], tab["open"]) == ("main", "Main", True)


@pytest.mark.parametrize("name", ["#{pane_id} ##[x] $(id) 'a\"", "프로젝트;"])
def test_the_main_terminal_is_a_login_shell_in_the_project(host, connect_viewer, tmp_path, name):
    (tmp_path / name).mkdir()
    viewer = connect_viewer()
    viewer.watch_tab(f"main-{host.add_project(tmp_path / name)}")

    viewer.type_text('shopt -q login_shell && echo "TMUX=$TMUX" > marker; echo $((6*7))done\r')

    viewer.wait_for_text("42done")
    assert (tmp_path / name / "marker").read_text() == "TMUX=\n"


def test_a_missing_project_directory_is_reported(connect_viewer, main_tab_id, project_directory):
    project_directory.rmdir()
    viewer = connect_viewer()

    viewer.request_watch(main_tab_id)

    assert "no longer exists" in receive_frame(viewer.socket, "terminal.detached")["message"]


def test_an_unknown_tab_cannot_be_watched(connect_viewer):
    viewer = connect_viewer()

    viewer.request_watch("run-unknown")

    frame = receive_frame(viewer.socket, "terminal.detached")
    assert frame["message"] == "This terminal has been closed."


def test_closing_the_main_tab_ends_a_job_that_ignores_the_hangup(viewer, project_directory):
    viewer.type_text("nohup sleep 600 & echo $! > job; echo $((6*7))done\r")
    viewer.wait_for_text("42done")
    job = psutil.Process(int((project_directory / "job").read_text()))

    viewer.send_frame("close")

    viewer.wait_for_tabs(lambda tabs: not tabs[0]["open"])
    assert wait_until(lambda: not job.is_running() or job.status() == psutil.STATUS_ZOMBIE)


def test_a_closed_main_tab_reopens_with_a_new_shell(host, viewer, project_id, read_format):
    first_process_id = read_format("#{pane_pid}")
    viewer.send_frame("close")
    viewer.wait_for_tabs(lambda tabs: not tabs[0]["open"])

    response = host.client.post("/terminal/main", params={"projectId": project_id})
    viewer.watch_tab(viewer.tab_id)

    viewer.wait_for_text(PROMPT)
    assert response.json()["tabs"][0]["open"]
    assert read_format("#{pane_pid}") != first_process_id


def test_exiting_the_shell_closes_the_main_tab_while_other_panes_exist(host, viewer, project_id):
    start_agent(host, project_id, viewer)

    viewer.type_text("exit\r")

    assert len(viewer.wait_for_tabs(lambda tabs: not tabs[0]["open"])) == 2


def test_a_started_agent_gets_a_tab_with_its_status(host, project_id, connect_viewer):
    card, tab = start_agent(host, project_id, connect_viewer())

    assert (tab["agentId"], tab["status"], tab["cardId"]) == ("shell-1", "working", card["id"])


def test_closing_a_working_agents_tab_blocks_its_card(host, project_id, connect_viewer):
    viewer = connect_viewer()
    card, tab = start_agent(host, project_id, viewer)
    viewer.watch_tab(tab["id"])

    viewer.send_frame("close")

    viewer.wait_for_tabs(lambda tabs: len(tabs) == 1)
    blocked_card = host.wait_for_card(card, state="blocked")
    assert blocked_card["blockedReason"].startswith("You closed the terminal tab of shell-1.")


def test_other_devices_are_told_when_their_tab_is_closed(viewer, connect_viewer):
    other_viewer = connect_viewer()
    other_viewer.watch_tab(viewer.tab_id)

    viewer.send_frame("close")

    assert receive_frame(other_viewer.socket, "terminal.detached")["tabId"] == viewer.tab_id


@pytest.mark.parametrize(
    ("data", "expected_agent_id"), [("Also update the", "shell-2"), ("\x1b[A", "shell-1")]
)
def test_unsent_text_keeps_a_done_cards_pane_from_the_next_card(
    host, project_id, connect_viewer, data, expected_agent_id
):
    viewer = connect_viewer()
    card, tab = start_agent(host, project_id, viewer)
    viewer.watch_tab(tab["id"])
    lifecycle = host.app.state.dispatcher.lifecycle
    with host.core.database.begin() as session:
        run = find_latest_run(session, card["id"])
        lifecycle.move_card(session, run, CardAction.FINISH, "Fixed")
        lifecycle.set_status(session, run, RunStatus.IDLE)

    viewer.type_text(data)
    viewer.list_frames_before_heartbeat()

    next_card = host.wait_for_card(host.approve_new_card(project_id), state="in_progress")
    assert next_card["agentId"] == expected_agent_id
