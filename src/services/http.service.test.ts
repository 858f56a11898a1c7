import {API_VERSION_HEADER} from '../../models/api';
import {Http, OfflineError} from './http.service';

test.each([true, false])(
  'a reply whose reading never ends counts as offline (ok: %s)',
  async ok => {
    const reply = {
      ok,
      headers: new Headers({[API_VERSION_HEADER]: '1'}),
      json: () => new Promise(() => {}),
    };
    const http = new Http(async () => reply, 'https://linefolio.test');

    await expect(http.json({path: '/', timeoutMs: 5})).rejects.toThrow(
      OfflineError,
    );
  },
);
