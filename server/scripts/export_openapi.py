"""Write server/openapi.json, including the frames of the event socket."""

import json
import operator
from functools import reduce
from pathlib import Path
from typing import Annotated, Any

from pydantic import BaseModel, Field, RootModel, create_model

from moggy.app import create_api
from moggy.events.schemas import ClientFrame, ServerFrame

OUTPUT_PATH = Path(__file__).parents[1] / "openapi.json"


def create_frame_union(base_class: type[BaseModel]) -> Any:
    frame_classes = sorted(base_class.__subclasses__(), key=lambda subclass: subclass.__name__)
    union: Any = reduce(operator.or_, frame_classes)
    root_type: Any = Annotated[union, Field(discriminator="type")]
    return create_model(base_class.__name__, __base__=RootModel[root_type])


def build_document() -> dict[str, Any]:
    app = create_api()
    # OpenAPI cannot describe a WebSocket, so each direction's frames are declared as a webhook.
    for name, base_class in (("server_frame", ServerFrame), ("client_frame", ClientFrame)):
        app.webhooks.add_api_route(
            name, lambda: None, name=name, response_model=create_frame_union(base_class)
        )
    return app.openapi()


if __name__ == "__main__":
    OUTPUT_PATH.write_text(json.dumps(build_document(), indent=2) + "\n")
