import json
from urllib.request import Request, urlopen

TIMEOUT_SECONDS = 5


def deliver_event(event: dict[str, str], url: str) -> bool:
    request = Request(url, data=json.dumps(event).encode(), method="POST")
    with urlopen(request, timeout=TIMEOUT_SECONDS) as response:
        return bool(response.status == 200)
