import { NativeError } from '../modules/volume-control/contract.js';
import { refusalOf } from './refusalOf.js';

/** The persistent notification. Showing it keeps the background service up; cancelling stops it. */
export const SERVICE_NOTIFICATION = 'service';
/** The notice of a change, which makes no sound. */
export const CHANGE_NOTIFICATION = 'change';

export function createNotifier(native, tray) {
  async function show(id, title, body, actions = []) {
    const allowed = await tray.isAllowed();
    if (id === SERVICE_NOTIFICATION) {
      // The service is needed even where its notification is hidden.
      const start = native.startService(title, body, actions);
      return !(await refusalOf(start, NativeError.serviceRefused)) && allowed;
    }
    if (allowed)
      await tray.present({ id, title, body, actions, quiet: id === CHANGE_NOTIFICATION });
    return allowed;
  }

  return {
    show,
    cancel: (id) => (id === SERVICE_NOTIFICATION ? native.stopService() : tray.dismiss(id)),
    requestPermission: () => tray.requestPermission(),
    isAllowed: () => tray.isAllowed(),
    /** Buttons on notifications other than the persistent one, whose buttons arrive as wakes. */
    onAction: (listener) => tray.onAction(listener),
  };
}
