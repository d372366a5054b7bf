"""One project on a running host, with access to its agents' panes."""

from datetime import timedelta

import psutil

from moggy.agents.command_driver import CommandDriver
from moggy.agents.queries import find_latest_run
from moggy.agents.screen_text import has_dialog
from tests.support.polling import wait_until

# Runs each line that is typed into its pane as a shell command.
INTERACTIVE_SCRIPT = 'echo ready; while read -r line; do eval "$line"; done'


def create_shell_driver(script):
    """A command agent that runs `script` with the prompt as $0."""
    return CommandDriver(["sh", "-c", script, "{prompt}"])


def is_process_alive(process_id):
    try:
        return psutil.Process(process_id).status() != psutil.STATUS_ZOMBIE
    except psutil.NoSuchProcess:
        return False


def list_states(card):
    return [event["to"] for event in card["history"]]


class Board:
    def __init__(self, host, project_directory):
        self.host = host
        self.project_directory = project_directory
        self.project_id = host.add_project(project_directory)
        self.tmux = host.app.state.tmux
        self.get_card = host.get_card
        self.wait_for_card = host.wait_for_card

    def approve_card(self, title="Fix the rounding", **fields):
        return self.host.approve_new_card(self.project_id, title, **fields)

    def start_interactive_card(self, title="Fix the rounding"):
        card = self.approve_card(title)
        self.wait_for_log(card, "ready")
        return self.get_card(card)

    def apply_action(self, card, action, **fields):
        response = self.host.post_action(self.get_card(card), action, **fields)
        return response.raise_for_status().json()

    def synchronize_runs(self):
        self.host.app.state.dispatcher.synchronize_runs()

    def get_run(self, card):
        with self.host.core.database.begin() as session:
            return find_latest_run(session, card["id"])

    def wait_for_run_status(self, card, status):
        wait_until(lambda: self.get_run(card).status is status)

    def backdate_run(self, card, **duration):
        with self.host.core.database.begin() as session:
            run = find_latest_run(session, card["id"])
            run.started_at -= timedelta(**duration)
            run.status_updated_at -= timedelta(**duration)

    def get_pane(self, card):
        return self.tmux.list_panes().get(self.get_run(card).session_name)

    def count_panes(self):
        return len(self.tmux.list_panes())

    def get_log(self, card):
        return self.host.client.get(f"/cards/{card['id']}/log").raise_for_status().json()["text"]

    def wait_for_log(self, card, text):
        wait_until(lambda: text in self.get_log(card))

    def wait_for_screen(self, card, text):
        session_name = self.get_run(card).session_name
        wait_until(lambda: text in self.tmux.capture_text(session_name, 40))

    def wait_for_waiting_reason(self, card, text):
        wait_until(lambda: text in (self.get_card(card)["waitingReason"] or ""))
        return self.get_card(card)

    def get_follow_up_list(self, card):
        return self.host.client.get(f"/cards/{card['id']}/follow-ups").raise_for_status().json()

    def wait_for_follow_up(self, card):
        """Return the card's last follow-up once it is answered or has failed."""
        wait_until(lambda: self.get_follow_up_list(card)["followUps"][-1]["status"] != "answering")
        return self.get_follow_up_list(card)["followUps"][-1]

    def resize_pane(self, card, column_count):
        target = f"={self.get_run(card).session_name}:"
        self.tmux.run_command("resize-window", "-t", target, "-x", str(column_count))

    def press_key(self, card, *keys):
        self.tmux.run_command("send-keys", "-t", f"={self.get_run(card).session_name}:", *keys)

    def run_in_pane(self, card, command):
        self.press_key(card, command, "Enter")

    def submit_prompt(self, card, text):
        """Paste `text` into a built-in CLI. Typed at once, it would absorb the Enter key."""
        self.tmux.run_command("set-buffer", text)
        self.tmux.run_command("paste-buffer", "-p", "-t", f"={self.get_run(card).session_name}:")
        self.wait_for_screen(card, text)
        self.press_key(card, "Enter")

    def read_process_id(self, file_name):
        path = self.project_directory / file_name
        return int(wait_until(lambda: path.exists() and path.read_text()))

    def answer_dialog(self, card):
        """Confirm the selected option. A CLI ignores keys just after it has opened a dialog."""

        def press_enter_while_open():
            screen_text = self.tmux.capture_text(self.get_run(card).session_name, 40)
            return not has_dialog(screen_text) or self.press_key(card, "Enter")

        wait_until(press_enter_while_open)
