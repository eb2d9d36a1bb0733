import { config } from '../device/config.js';
import { allowances } from '../rules/premium.js';

export function createSettingsActions({ phone, database, stores, wake, tell }) {
  const { system } = phone;

  const changeSettings = (fields) =>
    wake({ edit: (data) => ({ ...data, settings: { ...data.settings, ...fields } }) });

  const setDefaultLevel = (stream, level) =>
    wake({
      edit({ settings, ...data }) {
        const defaultLevels = { ...settings.defaultLevels, [stream]: level };
        return { ...data, settings: { ...settings, defaultLevels } };
      },
    });

  const openPage = (page) =>
    system
      .openPage(page)
      .catch(() => tell({ title: 'Could not open that page of Android’s settings' }));
  const openUrl = (url) =>
    system.openUrl(url).catch(() => tell({ title: `No app can open ${url}` }));

  async function setGesturesEnabled(gestureEnabled) {
    await changeSettings({ gestureEnabled });
    if (gestureEnabled && !stores.access.getState().overlay) await openPage('overlay');
  }

  /** Android asks at most twice, so after a refusal its settings page is the only way. */
  async function allowNotifications({ orOpenSettings }) {
    const granted = await phone.notifier.requestPermission();
    if (!granted && orOpenSettings) await openPage('appInfo');
    await wake();
  }

  function emailSupport() {
    const { prioritySupport } = allowances(database.read(), phone.clock.now());
    const subject = `${prioritySupport ? '[Priority] ' : ''}Volume Profile Manager`;
    return openUrl(`mailto:${config.supportEmail}?subject=${encodeURIComponent(subject)}`);
  }

  return {
    changeSettings,
    setDefaultLevel,
    setPaused: (schedulesPaused) => changeSettings({ schedulesPaused }),
    setGesturesEnabled,
    allowNotifications,
    openPage,
    emailSupport: config.supportEmail && emailSupport,
    openPrivacyPage: config.privacyUrl && (() => openUrl(config.privacyUrl)),
    feelTap: () => stores.settings.getState().haptics && system.vibrate(),
  };
}
