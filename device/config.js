// What a publisher sets. Expo inlines EXPO_PUBLIC_ variables, from the shell or .env, at build time.
export const config = {
  packageName: 'app.volumeprofilemanager',
  productId: process.env.EXPO_PUBLIC_PRODUCT_ID ?? 'premium',
  supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL ?? null,
  privacyUrl: process.env.EXPO_PUBLIC_PRIVACY_URL ?? null,
};
