module.exports = function stopBrowserTests() {
  return globalThis.devServer.stop();
};
