/** Adds the service key from the environment or `.env`. The app explains a missing key on its first screen. */
module.exports = ({ config }) => ({
  ...config,
  extra: { ...config.extra, serviceKey: process.env.DATA_GO_KR_SERVICE_KEY?.trim() || undefined },
});
