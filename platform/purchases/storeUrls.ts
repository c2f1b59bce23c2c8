export const APP_STORE_URLS = {
  termsUrl: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
  managementUrl: 'https://apps.apple.com/account/subscriptions',
};

export const PLAY_STORE_URLS = {
  termsUrl: 'https://play.google.com/about/play-terms/',
  managementUrl: 'https://play.google.com/store/account/subscriptions',
};
