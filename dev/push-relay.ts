import express, { Router } from 'express';
import { z } from 'zod';

const IOS = 1;
const ANDROID = 2;
const MAX_NOTIFICATIONS = 100;
const MAX_ANDROID_TOKENS = 500;
const MAX_PAYLOAD_BYTES = 4096;

const notification = z.looseObject({
  platform: z.literal([IOS, ANDROID]),
  tokens: z.array(z.string()).min(1),
  topic: z.string().optional(),
  title: z.string().optional(),
  message: z.string().optional(),
  data: z.record(z.string(), z.string()),
});
type Notification = z.infer<typeof notification>;

const pushRequest = z.object({
  notifications: z.array(notification).min(1).max(MAX_NOTIFICATIONS),
});

/** A notification as a phone would show it, with the data that a tap hands to the app. */
export interface Delivery {
  title?: string;
  body?: string;
  data: Record<string, string>;
}

export interface RelayFaults {
  isDown?: boolean;
  /** What Apple or Google answers, by token. */
  errors?: Record<string, string>;
}

export interface RelayCounts {
  requests: number;
  delivered: number;
}

/** Why Apple or Google would deliver this to none of its tokens. */
function brokenLimit({ tokens, ...payload }: Notification): string | undefined {
  if (Buffer.byteLength(JSON.stringify(payload)) > MAX_PAYLOAD_BYTES) return 'PayloadTooLarge';
  if (payload.platform === IOS) return payload.topic ? undefined : 'MissingTopic';
  if (payload.topic) return 'a topic makes it a broadcast';
  if (tokens.length > MAX_ANDROID_TOKENS) return 'more than 500 tokens';
  return tokens.includes('') ? 'an empty token' : undefined;
}

function deliveryOf({ platform, title, message, data }: Notification): Delivery {
  return platform === IOS
    ? { title, body: message, data }
    : { title: data.title, body: data.body, data };
}

/**
 * Stands in for gorush in its sync mode, and for Apple and Google behind it. Beside gorush's own
 * route, `GET /push?token=` lists what a phone was sent, `GET /push/counts` gives totals, and
 * `PUT /push/faults` sets what goes wrong from then on.
 */
export function pushRelayRoutes(): Router {
  const deliveries = new Map<string, Delivery[]>();
  const counts: RelayCounts = { requests: 0, delivered: 0 };
  let faults: RelayFaults = {};

  /** Gives a log entry for each token that it fails for. */
  function deliver(sent: Notification): object[] {
    const errorForAll = brokenLimit(sent);
    const delivery = deliveryOf(sent);
    return sent.tokens.flatMap((token) => {
      const error = errorForAll ?? faults.errors?.[token];
      if (error) return { type: 'failed-push', token, error };
      deliveries.set(token, [...(deliveries.get(token) ?? []), delivery]);
      counts.delivered += 1;
      return [];
    });
  }

  const router = Router();

  router.post('/api/push', express.json({ limit: '10mb' }), (request, response) => {
    counts.requests += 1;
    const { data } = pushRequest.safeParse(request.body);
    if (faults.isDown) {
      request.socket.destroy();
    } else if (data) {
      const tokens = data.notifications.flatMap((sent) => sent.tokens);
      response.json({ counts: tokens.length, logs: data.notifications.flatMap(deliver) });
    } else {
      response.sendStatus(400);
    }
  });

  router.get('/push', (request, response) => {
    response.json(deliveries.get(String(request.query.token)) ?? []);
  });

  router.get('/push/counts', (_request, response) => {
    response.json(counts);
  });

  router.put('/push/faults', express.json(), (request, response) => {
    faults = request.body;
    response.status(204).end();
  });

  return router;
}
