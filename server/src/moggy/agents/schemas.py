from moggy.schemas import ApiModel


class AgentOption(ApiModel):
    name: str
    is_installed: bool
    is_default: bool


class AgentOptionList(ApiModel):
    options: list[AgentOption]


class CardLog(ApiModel):
    text: str
