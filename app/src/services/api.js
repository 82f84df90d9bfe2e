import axios from 'axios';
import { SERVER_URL } from '../config/server';
import { setServerTime } from './clock';
import { deviceProfile } from './device';
import { forgetToken, readToken, saveToken } from './token';

const http = axios.create({ baseURL: SERVER_URL, timeout: 15_000 });
const reachListeners = new Set();
let tokenRequest = null;

/** Tells the listener, after every call, whether the server answered. */
export function onReach(listener) {
  reachListeners.add(listener);
  return () => reachListeners.delete(listener);
}

/**
 * What a failed call means, as plain data. `refused` is a final no: anything else may have gone
 * through, or may go through later.
 */
export function toFailure({ code = 'unknown', status, params, fields }) {
  const refused = status >= 400 && status < 500 && ![401, 408, 429].includes(status);
  return { code, status, params, fields, refused };
}

function observe(response) {
  // Without our header, the answer came from something in between, such as a hotel's Wi-Fi portal.
  const serverTime = Number(response?.headers['x-server-time']);
  setServerTime(serverTime);
  reachListeners.forEach((listener) => listener(Boolean(serverTime)));
  if (!serverTime) throw toFailure({ code: 'offline' });
  return response;
}

async function send(config) {
  const response = observe(await http.request(config).catch((error) => error.response));
  if (response.status >= 400) throw toFailure({ ...response.data?.error, status: response.status });
  return response;
}

async function register() {
  const { data } = await send({ method: 'post', url: '/devices', data: deviceProfile() });
  await saveToken(data.installToken);
  return data.installToken;
}

function installToken() {
  tokenRequest ??= readToken()
    .then((token) => token ?? register())
    .catch((failure) => {
      tokenRequest = null;
      throw failure;
    });
  return tokenRequest;
}

const authorised = async (config) =>
  send({ ...config, headers: { Authorization: `Bearer ${await installToken()}` } });

const call = async (config) => (await authorised(config)).data;

export const get = (url, params) => call({ url, params });
export const post = (url, data = {}) => call({ method: 'post', url, data });
export const put = (url, data) => call({ method: 'put', url, data });

export async function getAll(url, after) {
  const { items, next } = await get(url, { after });
  return next ? [...items, ...(await getAll(url, next))] : items;
}

export async function getBytes(url) {
  // A document of several megabytes needs longer than a call, on an airport's network.
  const { data, headers } = await authorised({
    url,
    responseType: 'arraybuffer',
    timeout: 120_000,
  });
  return { bytes: new Uint8Array(data), type: headers['content-type'] };
}

export const isRegistered = async () => Boolean(await (tokenRequest ?? readToken()));

export async function forgetDevice() {
  await forgetToken();
  tokenRequest = null;
}
