"""Sets up the CLIs that package.json pins, with a `ModelServer` as their only endpoint."""

import json
from pathlib import Path

from moggy.agents.claude import ClaudeDriver
from moggy.agents.codex import CodexDriver

NODE_MODULES_DIRECTORY = Path(__file__).parents[3] / "node_modules"
DUMMY_KEY = "dummy-key"

_CODEX_CONFIG = """\
model = "gpt-5.5"
model_provider = "scripted"
check_for_update_on_startup = false
web_search = "disabled"
notice.model_migrations."gpt-5.5" = "gpt-6-sol"
analytics.enabled = false
feedback.enabled = false
otel.metrics_exporter = "none"
projects."{trusted_directory}".trust_level = "trusted"
model_providers.scripted.name = "Scripted"
model_providers.scripted.base_url = "{url}/v1"
model_providers.scripted.wire_api = "responses"
model_providers.scripted.env_key = "SCRIPTED_MODEL_KEY"
features.statsig_gates = false
features.api_key_model_discovery = false
features.model_catalog_lookup = false
features.apps = false
features.plugins = false
features.remote_plugin = false
features.daemon_updates = false
features.in_app_updates = false
"""


def set_up_codex(environment, model_server, trusted_directory):
    """Configure Codex in `environment` and its HOME, and return its driver."""
    config_directory = Path(environment["HOME"], ".codex")
    config_directory.mkdir()
    config_text = _CODEX_CONFIG.format(url=model_server.url, trusted_directory=trusted_directory)
    (config_directory / "config.toml").write_text(config_text)
    environment["SCRIPTED_MODEL_KEY"] = DUMMY_KEY
    return CodexDriver(executable=_find_executable("@openai/codex-*/vendor/*/bin/codex"))


def set_up_claude(environment, model_server, trusted_directory):
    """Configure Claude Code in `environment` and its HOME, and return its driver."""
    state = {
        "hasCompletedOnboarding": True,
        "customApiKeyResponses": {"approved": [DUMMY_KEY]},
        "projects": {str(trusted_directory): {"hasTrustDialogAccepted": True}},
    }
    Path(environment["HOME"], ".claude.json").write_text(json.dumps(state))
    environment.update(
        ANTHROPIC_BASE_URL=model_server.url,
        ANTHROPIC_API_KEY=DUMMY_KEY,
        CLAUDE_CODE_DISABLE_NONESSENTIAL_TRAFFIC="1",
        DISABLE_AUTOUPDATER="1",
        DISABLE_ERROR_REPORTING="1",
        DISABLE_TELEMETRY="1",
    )
    return ClaudeDriver(executable=_find_executable("@anthropic-ai/claude-code-*/claude"))


def _find_executable(pattern):
    paths = sorted(NODE_MODULES_DIRECTORY.glob(pattern))
    assert paths, f"Nothing matches node_modules/{pattern}. Run `npm ci`."
    return str(paths[0])
