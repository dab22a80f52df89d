import { addToDayTotals, ERROR_STATUSES } from '@keva/core';
import { goalOf } from './samples';

export const json = (body, status = 200) => ({ ok: status < 400, status, json: async () => body });
export const refusal = (code, message = code) =>
  json({ error: { code, message } }, ERROR_STATUSES[code]);
export const noNetwork = () => Promise.reject(new Error('Network request failed'));
export const captivePortal = () => ({
  ok: true,
  status: 200,
  json: async () => JSON.parse('<html>'),
});
export const hang = ({ signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', reject));

/**
 * Answers `fetch` with just enough of the API for the phone's side to be tested: it sums watch events
 * and accepts every other change. Set `fault` to answer in its place, or add to `routes`.
 */
export function startFakeServer(snapshot) {
  const events = new Map();
  const published = new Map();
  const server = {
    requests: [],
    fault: null,
    events: () => [...events.values()],
    snapshot: {
      learner: { email: 'name@example.com', displayName: null },
      goalChanges: [goalOf(10)],
      dayTotals: [],
      recap: null,
      follows: [],
      saves: [],
      collections: [],
      ...snapshot,
    },
    publish(clip, cues = []) {
      published.set(clip.id, { ...clip, transcriptHash: JSON.stringify(cues) });
      server.routes[`GET /clips/${clip.id}`] = () => json(clip);
      server.routes[`GET /clips/${clip.id}/media`] = () => json(clip);
      server.routes[`GET /clips/${clip.id}/transcript`] = () => json({ cues });
      return clip;
    },
    withdraw(clip) {
      published.delete(clip.id);
      server.routes[`GET /clips/${clip.id}`] = () => refusal('not_found');
    },
    routes: {
      'POST /clips/lookup': ({ body }) =>
        json({ clips: body.clipIds.flatMap((id) => published.get(id) ?? []) }),
      'POST /watch-events': ({ body }) => {
        for (const event of body.events) events.set(event.id, event);
        return json({ passedOver: [] });
      },
      'GET /sync': ({ query }) =>
        json({
          today: query.today,
          days: [],
          streak: { current: 0, longest: 0 },
          ...server.snapshot,
          dayTotals: server.events().reduce(addToDayTotals, server.snapshot.dayTotals),
        }),
    },
    answer: (request) => server.routes[request.line]?.(request) ?? json(undefined, 204),
    linesSent: () => server.requests.map((request) => request.line),
  };

  globalThis.fetch = async (address, { method, body, ...rest }) => {
    const url = new URL(address);
    const query = Object.fromEntries(url.searchParams);
    const request = {
      line: `${method} ${url.pathname}`,
      query,
      body: body && JSON.parse(body),
      ...rest,
    };
    server.requests.push({ ...request, sentAt: Date.now() });
    return (server.fault ?? server.answer)(request);
  };
  return server;
}
