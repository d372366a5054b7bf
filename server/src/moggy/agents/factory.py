from moggy.agents.card_queue import CardQueue
from moggy.agents.dispatcher import Dispatcher
from moggy.agents.driver import Drivers
from moggy.agents.run_events import RunEventHandler
from moggy.agents.run_lifecycle import RunLifecycle
from moggy.agents.run_monitor import RunMonitor
from moggy.agents.run_panes import RunPanes
from moggy.cards.service import CardService
from moggy.database import Database
from moggy.settings import Settings
from moggy.tmux import TmuxServer
from moggy.user_environment import UserEnvironment


def create_dispatcher(
    settings: Settings,
    database: Database,
    cards: CardService,
    drivers: Drivers,
    user_environment: UserEnvironment,
) -> Dispatcher:
    panes = RunPanes(settings, TmuxServer(settings, user_environment))
    lifecycle = RunLifecycle(cards, panes, drivers)
    return Dispatcher(
        database,
        settings.spool_directory,
        panes,
        lifecycle,
        RunEventHandler(lifecycle, drivers),
        CardQueue(
            database, cards, lifecycle, drivers, user_environment, settings.max_running_cards
        ),
        RunMonitor(database, panes, lifecycle, drivers),
    )
