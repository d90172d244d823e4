import type { ServerResponse } from 'node:http';

import pLimit from 'p-limit';

import { HEARTBEAT_INTERVAL_MS } from '../../../web/watcher/heartbeat';
import type { Context } from '../../context';
import { encodeEvent, openEventStream, writeEvent } from './eventStream';
import { listenToChannel } from './listenToChannel';
import { loadShareView, type ShareView } from './loadShareView';
import { SHARE_CHANNEL } from './shareChannel';

interface Stream {
  token: string;
  response: ServerResponse;
  /** What the watcher was last sent; undefined before the first snapshot. */
  climbJson?: string;
}

/** The streams of this process that watch one user. */
interface Topic {
  /** Null for the streams whose token belongs to nobody. */
  userId: string | null;
  streams: Set<Stream>;
  isOutdated: boolean;
  isLoading: boolean;
  nextChangeAt: Date | null;
  lastHeartbeatAtMs: number;
}

const EMPTY_CLIMB_JSON = JSON.stringify(null);

/** Pushes a full snapshot to a user's watchers whenever PostgreSQL announces a change. */
export function createShareHub(context: Context) {
  const { clock, config, logger } = context;
  const topics = new Map<string | null, Topic>();
  // Reloading every topic after a reconnection must leave connections free for climbers.
  const limitLoad = pLimit(Math.ceil(config.databasePoolSize / 2));
  let isListening = false;
  let stopListening: (() => Promise<void>) | null = null;

  function endStream(topic: Topic, stream: Stream): void {
    topic.streams.delete(stream);
    if (topic.streams.size === 0 && topics.get(topic.userId) === topic) topics.delete(topic.userId);
    stream.response.end();
  }

  /** An unchanged snapshot is not sent again: its timing could reveal an unshared change. */
  function broadcast(topic: Topic, streams: Stream[], view: ShareView | null): void {
    const serverTime = clock.now();
    const climb = view?.climb ?? null;
    const climbJson = JSON.stringify(climb);
    const event = encodeEvent('snapshot', { serverTime, climb });

    for (const stream of streams.filter((stream) => topic.streams.has(stream))) {
      const isRevoked = topic.userId !== null && stream.token !== view?.shareToken;
      const hasExpired = !climb && (stream.climbJson ?? EMPTY_CLIMB_JSON) !== EMPTY_CLIMB_JSON;
      if (isRevoked || hasExpired) {
        writeEvent(stream.response, encodeEvent('snapshot', { serverTime, climb: null }));
        endStream(topic, stream);
      } else if (stream.climbJson !== climbJson) {
        stream.climbJson = climbJson;
        writeEvent(stream.response, event);
      }
    }
    topic.nextChangeAt = view?.nextChangeAt ?? null;
  }

  /** Loads one view at a time for a topic, so that snapshots cannot overtake each other. */
  async function refreshTopic(topic: Topic): Promise<void> {
    topic.isOutdated = true;
    if (topic.isLoading) return;
    topic.isLoading = true;
    try {
      while (topic.isOutdated && topic.streams.size > 0) {
        topic.isOutdated = false;
        // A stream that opens during the load may have a newer token than the view.
        const streams = [...topic.streams];
        const { userId } = topic;
        const view = userId === null ? null : await limitLoad(loadShareView, context, userId);
        broadcast(topic, streams, view);
      }
    } catch (error) {
      topic.isOutdated = true;
      logger.warn({ err: error }, 'Loading a watcher snapshot failed');
    }
    topic.isLoading = false;
  }

  function addStream(userId: string | null, token: string, response: ServerResponse): void {
    if (response.closed) return;
    const topic = topics.get(userId) ?? {
      userId,
      streams: new Set(),
      isOutdated: true,
      isLoading: false,
      nextChangeAt: null,
      lastHeartbeatAtMs: clock.now().getTime(),
    };
    const stream = { token, response };
    topics.set(userId, topic);
    topic.streams.add(stream);
    response.once('close', () => endStream(topic, stream));
    openEventStream(response);
    void refreshTopic(topic);
  }

  /**
   * Applies the changes that time makes, retries failed loads and sends heartbeats. A heartbeat
   * tells the page that it is up to date, so none is sent while changes could be missed.
   */
  async function runMaintenance(): Promise<void> {
    if (!isListening) return;
    const now = clock.now();
    const heartbeat = encodeEvent('heartbeat', { serverTime: now });

    for (const topic of topics.values()) {
      if (topic.isLoading) continue;
      if (topic.isOutdated || (topic.nextChangeAt && topic.nextChangeAt <= now)) {
        void refreshTopic(topic);
      } else if (now.getTime() - topic.lastHeartbeatAtMs >= HEARTBEAT_INTERVAL_MS) {
        topic.lastHeartbeatAtMs = now.getTime();
        for (const { response } of topic.streams) writeEvent(response, heartbeat);
      }
    }
  }

  async function start(): Promise<void> {
    stopListening = listenToChannel(context, SHARE_CHANNEL, {
      onNotification(userId) {
        const topic = topics.get(userId);
        if (topic) void refreshTopic(topic);
      },
      onConnect() {
        isListening = true;
        for (const topic of topics.values()) void refreshTopic(topic);
      },
      onDisconnect() {
        isListening = false;
      },
    });
  }

  async function stop(): Promise<void> {
    for (const topic of topics.values()) {
      for (const stream of topic.streams) endStream(topic, stream);
    }
    await stopListening?.();
  }

  return { addStream, runMaintenance, start, stop };
}

export type ShareHub = ReturnType<typeof createShareHub>;
