// A payment service outside the server, which outlives it and can be made to misbehave.
import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { afterTest } from './server.js';

const MOVES = {
  authorise: [undefined],
  capture: ['authorise'],
  void: ['authorise'],
  refund: ['capture'],
};

/**
 * `faults[call]` is `fail`, `hang`, `decline`, or `silent` (succeeds without answering).
 * `calls` has every request, and `moves` those that moved money, as `[call, paymentId]`.
 */
export async function startGateway(t) {
  const gateway = Object.assign(new EventEmitter(), { faults: {}, calls: [], moves: [] });
  const lastMove = new Map();

  function settle(call, { paymentId, token }) {
    if (MOVES[call].includes(lastMove.get(paymentId)) && token !== 'test-declined') {
      lastMove.set(paymentId, call);
      gateway.moves.push([call, paymentId]);
    }
    return gateway.moves.some((move) => move[0] === call && move[1] === paymentId);
  }

  const server = createServer(async (request, response) => {
    const call = request.url.slice(1);
    const payment = await json(request).catch(() => ({}));
    const fault = gateway.faults[call];
    const done = (!fault || fault === 'silent') && settle(call, payment);
    gateway.calls.push([call, payment.paymentId]);
    gateway.emit(call);
    if (fault === 'hang' || fault === 'silent') return;
    response.statusCode = fault === 'fail' || (call === 'refund' && !done) ? 500 : 200;
    response.end(JSON.stringify({ result: done ? 'success' : 'declined' }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  afterTest(t, () => server.close().closeAllConnections());

  return Object.assign(gateway, {
    movesOf: (id) => gateway.moves.filter((move) => move[1] === id).map(([call]) => call),
    env: {
      PAYMENT_GATEWAY: fileURLToPath(new URL('./gatewayModule.js', import.meta.url)),
      REMOTE_GATEWAY_URL: `http://127.0.0.1:${server.address().port}`,
    },
  });
}
