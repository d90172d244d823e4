import type { AppleSignIn } from '../../../src/services/appleSignIn';
import type { BackgroundTask } from '../../../src/services/backgroundTask';
import type { Battery } from '../../../src/services/battery';
import type { Printer } from '../../../src/services/printer';
import type { SystemSettings } from '../../../src/services/systemSettings';
import type { TokenStore } from '../../../src/services/tokenStore';
import { phoneStore } from '../simulator/phoneStore';

function recordSystemScreen(name: string): void {
  phoneStore.setState(({ openedSystemScreens }) => ({
    openedSystemScreens: [...openedSystemScreens, name],
  }));
}

/** The preview stands for an Android phone, which has no Sign in with Apple. */
export const previewAppleSignIn: AppleSignIn = {
  isAvailable: async () => false,
  requestCredential: async () => null,
};

export const previewBattery: Battery = {
  getStatus: async () => phoneStore.getState().battery,
};

export const previewPrinter: Printer = {
  async printHtml(html) {
    recordSystemScreen('print');
    document.getElementById('print-frame')?.remove();
    const frame = Object.assign(document.createElement('iframe'), {
      id: 'print-frame',
      hidden: true,
      srcdoc: html,
    });
    frame.addEventListener('load', () => frame.contentWindow?.print());
    document.body.append(frame);
  },
};

export const previewSystemSettings: SystemSettings = {
  open: async (screen) => recordSystemScreen(`settings:${screen}`),
};

export const previewTokenStore: TokenStore = {
  read: async () => phoneStore.getState().sessionToken,
  write: async (sessionToken) => void phoneStore.setState({ sessionToken }),
  clear: async () => void phoneStore.setState({ sessionToken: null }),
};

/** The preview is never suspended, so the upload queue's own timers retry everything. */
export const previewBackgroundTask: BackgroundTask = {
  setHandler() {},
  async schedule() {},
  async cancel() {},
};
