// The gateway module for the service in gateway.js.
export default function createGateway({ env }) {
  const call =
    (name) =>
    async ({ signal, ...payment }) => {
      const body = JSON.stringify(payment);
      const response = await fetch(`${env.REMOTE_GATEWAY_URL}/${name}`, {
        method: 'POST',
        body,
        signal,
      });
      if (!response.ok) throw new Error(`The service refused ${body}`);
      return response.json();
    };
  return Object.fromEntries(
    ['authorise', 'capture', 'void', 'refund'].map((name) => [name, call(name)]),
  );
}
