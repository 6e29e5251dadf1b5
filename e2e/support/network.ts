/**
 * Puts a switch between `page` and the API. Playwright's own offline mode
 * would leave open sockets connected.
 */
async function interceptNetwork(page) {
  const sockets = [];
  let isConnected = true;

  await page.route('**/api/**', route => (isConnected ? route.fallback() : route.abort()));
  await page.routeWebSocket(/\/api\/ws/, socket => {
    if (!isConnected) {
      return socket.close();
    }
    const server = socket.connectToServer();
    // Forwarding a frame to the closed server side would log a console error.
    socket.onMessage(frame => sockets.includes(server) && server.send(frame));
    return sockets.push(socket, server);
  });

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
