import { createBlobModules } from './blobs';
import { EVENT_EMITTER_METHODS, type Host } from './system';

interface FormPart {
  fieldName: string;
  string?: string;
  uri?: string;
  name?: string;
  type?: string;
}

interface NativeRequest {
  method: string;
  url: string;
  headers: [string, string][] | Record<string, string>;
  data: { string?: string; formData?: FormPart[] };
}

/** The module behind React Native's `fetch` and `FormData`. It sends real HTTP requests. */
export function createNetworkingModules(host: Host) {
  const blobs = createBlobModules();
  let lastRequestId = 0;

  function createFormData(parts: FormPart[]): FormData {
    const form = new FormData();
    for (const { fieldName, string: text, uri = '', name, type } of parts) {
      const file = host.system.files.get(uri.replace('file://', ''));
      if (text !== undefined) {
        form.append(fieldName, text);
      } else if (file && type) {
        form.append(fieldName, new Blob([new Uint8Array(file)], { type }), name);
      } else {
        throw new Error(`Form part "${fieldName}" needs an existing file and a content type`);
      }
    }
    return form;
  }

  async function fetchResponse(id: number, request: NativeRequest): Promise<void> {
    const { method, url, headers, data } = request;
    const body = data.formData ? createFormData(data.formData) : data.string;
    const response = await fetch(url, { method, headers, body });
    const blob = blobs.storeBlob(Buffer.from(await response.arrayBuffer()));
    const responseHeaders = Object.fromEntries(response.headers);
    host.emitDeviceEvent('didReceiveNetworkResponse', [id, response.status, responseHeaders, url]);
    host.emitDeviceEvent('didReceiveNetworkData', [id, blob]);
    host.emitDeviceEvent('didCompleteNetworkResponse', [id, null, false]);
  }

  function sendRequest(id: number, request: NativeRequest): void {
    host.trackOperation(
      fetchResponse(id, request).catch((error: unknown) =>
        host.emitDeviceEvent('didCompleteNetworkResponse', [id, String(error), false]),
      ),
    );
  }

  function sendAndroidRequest(
    method: string,
    url: string,
    id: number,
    headers: NativeRequest['headers'],
    data: NativeRequest['data'],
  ): void {
    sendRequest(id, { method, url, headers, data });
  }

  function sendIosRequest(request: NativeRequest, onRequestId: (id: number) => void): void {
    lastRequestId += 1;
    onRequestId(lastRequestId);
    sendRequest(lastRequestId, request);
  }

  const Networking = {
    ...EVENT_EMITTER_METHODS,
    sendRequest: host.system.platform === 'android' ? sendAndroidRequest : sendIosRequest,
    abortRequest: () => undefined,
  };
  return { ...blobs.modules, Networking };
}
