export default function stopBrowserTests(): Promise<void> {
  return globalThis.devServer.stop();
}
