const resolve = require('react-native-reanimated/jest/resolver');

const phone = process.env.PHONE ?? 'ios';

/** The preset looks for `.ios` files. With PHONE=android it finds Android's instead. */
module.exports = (request, options) =>
  resolve(request, {
    ...options,
    extensions: options.extensions?.map((extension) => extension.replace('.ios.', `.${phone}.`)),
  });
