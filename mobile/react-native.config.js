module.exports = {
  dependencies: {
    // Its Android half does not build, and Wear OS has a bridge of our own.
    'react-native-watch-connectivity': { platforms: { android: null } },
  },
};
