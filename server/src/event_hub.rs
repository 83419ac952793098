//! Passes live events from PostgreSQL's LISTEN to the sockets that this process holds.

use std::collections::HashMap;
use std::io::ErrorKind;
use std::sync::{Mutex, MutexGuard};
use std::time::Duration;

use sqlx::PgPool;
use sqlx::postgres::{PgListener, PgNotification};
use tokio::sync::{Notify, broadcast, watch};
use tokio::time::timeout;
use tokio_util::sync::CancellationToken;
use uuid::Uuid;

use crate::events::{EVENT_CHANNEL, LiveEvent, Notification};

const EVENT_BUFFER_LENGTH: usize = 32;
const RECONNECT_DELAY: Duration = Duration::from_secs(1);
/// After a failover the old connection can stay open and silent, so an idle one is probed.
const PROBE_INTERVAL: Duration = Duration::from_secs(3);
const PROBE_TIMEOUT: Duration = Duration::from_secs(5);

type Senders = HashMap<Uuid, broadcast::Sender<LiveEvent>>;

/// A subscription is closed whenever it may have missed an event, so that its device reconnects
/// and catches up.
#[derive(Default)]
pub struct EventHub {
    senders: Mutex<Senders>,
    is_listening: watch::Sender<bool>,
    probe_timeouts: Notify,
}

impl EventHub {
    /// Waits until the hub is listening, so that no later event is missed.
    pub async fn subscribe(&self, user_id: Uuid) -> broadcast::Receiver<LiveEvent> {
        let mut is_listening = self.is_listening.subscribe();
        is_listening
            .wait_for(|value| *value)
            .await
            .expect("the hub owns the sender");
        let mut senders = self.lock_senders();
        let sender = senders
            .entry(user_id)
            .or_insert_with(|| broadcast::Sender::new(EVENT_BUFFER_LENGTH));
        sender.subscribe()
    }

    pub fn unsubscribe(&self, user_id: Uuid, receiver: broadcast::Receiver<LiveEvent>) {
        drop(receiver);
        let mut senders = self.lock_senders();
        if senders
            .get(&user_id)
            .is_some_and(|sender| sender.receiver_count() == 0)
        {
            senders.remove(&user_id);
        }
    }

    /// Completes when the database next leaves a probe unanswered, as after a silent failover.
    pub async fn wait_for_probe_timeout(&self) {
        self.probe_timeouts.notified().await;
    }

    /// Holds one connection of `pool` until `shutdown` is cancelled.
    pub async fn run(&self, pool: &PgPool, shutdown: CancellationToken) {
        while !shutdown.is_cancelled() {
            if let Some(Err(error)) = shutdown
                .run_until_cancelled(self.forward_events(pool))
                .await
            {
                tracing::warn!(%error, "event listener stopped");
                if matches!(error, sqlx::Error::Io(cause) if cause.kind() == ErrorKind::TimedOut) {
                    self.probe_timeouts.notify_waiters();
                }
            }
            self.is_listening.send_replace(false);
            self.lock_senders().clear();
            shutdown
                .run_until_cancelled(tokio::time::sleep(RECONNECT_DELAY))
                .await;
        }
    }

    /// Returns when the database connection is lost.
    async fn forward_events(&self, pool: &PgPool) -> sqlx::Result<()> {
        let mut listener = PgListener::connect_with(pool).await?;
        // A reconnection that outlasts `PROBE_INTERVAL` would hide the loss of the connection.
        listener.eager_reconnect(false);
        listener.listen(EVENT_CHANNEL).await?;
        self.is_listening.send_replace(true);
        while let Some(message) = receive_notification(&mut listener).await? {
            // During a deployment, a newer process can publish an event type unknown to this one.
            let Ok(Notification { user_id, event }) = serde_json::from_str(message.payload())
            else {
                continue;
            };
            if let Some(sender) = self.lock_senders().get(&user_id) {
                // An error means that the user's last socket has just closed.
                sender.send(event).ok();
            }
        }
        Ok(())
    }

    fn lock_senders(&self) -> MutexGuard<'_, Senders> {
        self.senders
            .lock()
            .expect("no code panics while it holds the lock")
    }
}

/// Returns `None` when the connection is closed, and an error when it does not answer a probe.
async fn receive_notification(listener: &mut PgListener) -> sqlx::Result<Option<PgNotification>> {
    loop {
        if let Ok(result) = timeout(PROBE_INTERVAL, listener.try_recv()).await {
            return result;
        }
        let probe = sqlx::query("SELECT 1").execute(&mut *listener);
        timeout(PROBE_TIMEOUT, probe)
            .await
            .map_err(std::io::Error::from)??;
    }
}
