"""A scripted model on loopback, for the OpenAI Responses API and the Anthropic Messages API."""

import json
import threading
from contextlib import suppress
from dataclasses import dataclass
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

from tests.support.model_server_protocols import (
    Failure,
    Pause,
    Say,
    create_messages_events,
    create_responses_events,
)

UNSCRIPTED_REPLY = Say("There is nothing more in the script.")


@dataclass(frozen=True)
class ModelRequest:
    body: dict

    @property
    def text(self):
        """The conversation as JSON, for assertions on what the model was sent."""
        return json.dumps(self.body.get("input") or self.body["messages"], ensure_ascii=False)


class ModelServer:
    """Answers each request of a CLI's agent loop with the next scripted step."""

    def __init__(self):
        self.requests = []
        self._steps = []
        self._resume_event = threading.Event()
        self._server = ThreadingHTTPServer(("127.0.0.1", 0), _RequestHandler)
        self._server.model = self
        self.url = f"http://127.0.0.1:{self._server.server_port}"
        threading.Thread(target=self._server.serve_forever, args=(0.02,), daemon=True).start()

    def add_steps(self, *steps):
        self._steps = [step for step in self._steps if not isinstance(step, Failure)] + [*steps]

    def resume(self):
        """Release the request that a `Pause` step holds."""
        self._resume_event.set()

    def close(self):
        self.resume()
        self._server.shutdown()
        self._server.server_close()

    def take_step(self, body):
        # A request without tools is a side request of the CLI, such as a conversation title.
        if not body.get("tools"):
            return UNSCRIPTED_REPLY
        self.requests.append(ModelRequest(body))
        if self._steps and isinstance(self._steps[0], Pause):
            self._steps.pop(0)
            self._resume_event.wait()
        if self._steps and isinstance(self._steps[0], Failure):
            return self._steps[0]
        return self._steps.pop(0) if self._steps else UNSCRIPTED_REPLY


class _RequestHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        step = self.server.model.take_step(body)
        if isinstance(step, Failure):
            error = {"type": "invalid_request_error", "message": step.message}
            text = json.dumps({"type": "error", "error": error})
            self._send_body(step.status_code, "application/json", text)
            return
        is_responses_api = self.path.startswith("/v1/responses")
        events = (create_responses_events if is_responses_api else create_messages_events)(step)
        text = "".join(f"event: {event['type']}\ndata: {json.dumps(event)}\n\n" for event in events)
        self._send_body(200, "text/event-stream", text)

    def _send_body(self, status_code, content_type, text):
        self.send_response(status_code)
        self.send_header("Content-Type", content_type)
        self.send_header("Content-Length", str(len(text.encode())))
        self.end_headers()
        self.wfile.write(text.encode())

    def handle(self):
        with suppress(ConnectionError):  # The CLI was interrupted during a `Pause`.
            super().handle()

    def log_message(self, *_):
        pass
