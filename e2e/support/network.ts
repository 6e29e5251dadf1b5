/**
 * Puts a switch between `page` and the API. Playwright's own offline mode
 * would leave open sockets connected.
 */
async function interceptNetwork(page) {
  const sockets = [];
  let isConnected = true;

  await page.route('**/api/**', route => (isConnected ? route.fallback() : route.abort()));
  await page.routeWebSocket(/\/api\/ws/, socket =>
    isConnected ? sockets.push(socket, socket.connectToServer()) : socket.close(),
  );

  return {
    async disconnect() {
      isConnected = false;
      await Promise.all(sockets.splice(0).map(socket => socket.close()));
    },
    reconnect() {
      isConnected = true;
    },
  };
}

/** Like `openApp`, and also returns the `network` switch of the page. */
export async function openAppWithNetwork(openApp, user, path = '/') {
  let network;
  const page = await openApp(user, path, {
    beforeLoad: async newPage => {
      network = await interceptNetwork(newPage);
    },
  });
  return {page, network};
}
