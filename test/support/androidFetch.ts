/** expo/fetch's own JavaScript, above a stand-in for its Android module that follows `NativeResponse.kt`. */
import { once } from 'node:events';
import { get } from 'node:http';
import { constants, gunzipSync } from 'node:zlib';

const { SharedObject } = globalThis.expo;

class NativeResponse extends SharedObject {
  get status() {
    return this.message.statusCode;
  }

  // TransparentCompressionInterceptor removes these two.
  get _rawHeaders() {
    return Object.entries(this.message.headers).filter(([name]) => !/^content-(encoding|length)$/.test(name));
  }

  /** Resolves with the bytes that have arrived, also after a broken connection. */
  async arrayBuffer() {
    const chunks = [];
    await new Promise((resolve) =>
      this.message.on('data', (chunk) => chunks.push(chunk)).on('close', resolve),
    );
    return Uint8Array.from(gunzipSync(Buffer.concat(chunks), { finishFlush: constants.Z_SYNC_FLUSH })).buffer;
  }

  async text() {
    return Buffer.from(await NativeResponse.prototype.arrayBuffer.call(this)).toString();
  }
}

class NativeRequest {
  constructor(response) {
    this.response = response;
  }

  async start(url, { headers }) {
    [this.response.message] = await once(get(url, { headers: Object.fromEntries(headers) }), 'response');
  }

  cancel() {}
}

jest.doMock('expo/src/winter/fetch/ExpoFetchModule', () => ({
  ExpoFetchModule: { NativeRequest, NativeResponse },
}));

/** Sends a GET request whose response is compressed with gzip. */
export let fetchOnAndroid;
// The preset has loaded the module already, with its own stub.
jest.isolateModules(() => (fetchOnAndroid = jest.requireActual('expo/src/winter/fetch/fetch').fetch));
