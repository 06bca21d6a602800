module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS, in which a dynamic import must become a require.
  plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
});
