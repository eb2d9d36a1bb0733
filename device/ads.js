/** Ads. No network is bundled: both places show the app's own Premium offer. */
export function createAds() {
  return {
    banner: () => ({ title: 'Go Premium', body: 'Equalizer, gestures and no ads' }),
    interstitial: () => ({
      title: 'Do more with Premium',
      body: 'Unlimited profiles, schedules on any dates, the equalizer, volume gestures and no ads.',
    }),
  };
}
