import { request } from 'node:http';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import XMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';

/**
 * Gives a phone test React Native's own XMLHttpRequest, with Node's HTTP in place of the native side.
 * Import it before the app, because axios looks for XMLHttpRequest as it loads.
 */
globalThis.XMLHttpRequest = XMLHttpRequest;

const emit = (event, ...values) => DeviceEventEmitter.emit(event, values);
let lastId = 0;

export const network = { connected: true };

function send(id, { method, url, headers, data, responseType }) {
  const fail = ({ message }) => emit('didCompleteNetworkResponse', id, message, false);
  if (!network.connected)
    return setImmediate(fail, new Error('The Internet connection appears to be offline.'));
  const call = request(url, { method, headers, agent: false }, async (reply) => {
    const chunks = [];
    for await (const chunk of reply) chunks.push(chunk);
    emit('didReceiveNetworkResponse', id, reply.statusCode, reply.headers, url);
    emit(
      'didReceiveNetworkData',
      id,
      Buffer.concat(chunks).toString(responseType === 'base64' ? 'base64' : 'utf8'),
    );
    emit('didCompleteNetworkResponse', id, '', false);
  });
  call.on('error', fail).end(data.base64 ? Buffer.from(data.base64, 'base64') : data.string);
}

/** iOS takes one object and hands out the id. Android takes a list of arguments, the id among them. */
NativeModules.Networking.sendRequest.mockImplementation((first, second, id, headers, data, responseType) => {
  if (typeof first === 'string')
    return send(id, { method: first, url: second, headers: Object.fromEntries(headers), data, responseType });
  second(++lastId);
  send(lastId, first);
});
