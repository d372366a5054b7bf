"""The services that both the host and the command line write through."""

from dataclasses import dataclass

from moggy.agents.spool import write_spool_event
from moggy.cards.service import CardService
from moggy.database import Database
from moggy.devices.host_keys import HostKeys
from moggy.devices.service import DeviceService
from moggy.events.hub import EventHub
from moggy.migrations import open_database
from moggy.notifications.service import NotificationService
from moggy.settings import Settings


@dataclass(frozen=True)
class CoreServices:
    settings: Settings
    database: Database
    event_hub: EventHub
    devices: DeviceService
    cards: CardService
    notifications: NotificationService

    def notify_host(self, card_id: str | None = None) -> None:
        """Tell a running host that this process changed a card, or else projects or devices."""
        event: dict[str, object] = {"type": "database_change", "card_id": card_id}
        write_spool_event(str(self.settings.data_directory), event)


def create_core_services(settings: Settings) -> CoreServices:
    database = open_database(settings)
    event_hub = EventHub()
    devices = DeviceService(database, HostKeys(settings.data_directory), event_hub)
    cards = CardService(database, event_hub)
    notifications = NotificationService(database, devices.host_keys)
    devices.pairing_listeners.append(notifications.handle_pairing)
    cards.state_listeners.append(notifications.handle_state_change)
    cards.waiting_listeners.append(notifications.handle_waiting_change)
    return CoreServices(settings, database, event_hub, devices, cards, notifications)
