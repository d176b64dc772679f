module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Leaves out the parts of Paper that the app does not use.
    production: { plugins: ['react-native-paper/babel'] },
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
