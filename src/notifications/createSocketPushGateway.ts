import type { HostConnection } from '../api/HostConnection';
import type { PushGateway } from '../platform/notificationServices';

/** Returns the gateway that uses the host's own event socket, and no push vendor. */
export function createSocketPushGateway(connection: HostConnection): PushGateway {
  const requestOutbox = () => connection.send({ type: 'notifications.subscribe' });
  return {
    register(onOutbox) {
      connection.addStatusListener(status => {
        if (status === 'online') {
          requestOutbox();
        }
      });
      connection.addFrameListener(frame => {
        if (frame.type === 'notifications.outbox') {
          onOutbox(frame);
        } else if (frame.type === 'card.deleted') {
          // The card's entries are deleted by a foreign key, which the host does not announce.
          requestOutbox();
        }
      });
    },
    requestOutbox,
    acknowledge: ids => connection.send({ type: 'notifications.acknowledge', ids }),
  };
}
