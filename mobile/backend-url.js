const DEV_BACKEND = 'http://127.0.0.1:4000';

/** The address that is built into the app. A release cannot be built without a secure one. */
exports.readBackendUrl = function (isRelease) {
  const address = process.env.BACKEND_URL || DEV_BACKEND;
  const allowed = isRelease ? /^https:\/\//i : /^https?:\/\//i;
  if (!allowed.test(address) || !URL.canParse(address)) {
    throw new Error(
      "Set BACKEND_URL to the backend's address, such as https://tv.example.com. A release needs https.",
    );
  }
  return new URL(address).href.replace(/\/+$/, '');
};
