import {createTeamChat, getComposer, getMessage, sendWithEnter} from '../support/chat';
import {expect, test} from '../support/fixtures';
import {getButton, getText} from '../support/locators';
import {openAppWithNetwork} from '../support/network';

const OFFLINE_LABEL = /^Offline – last updated/;

async function openChatAndDisconnect(campus, openApp) {
  const chat = await createTeamChat(campus);
  await chat.captainChat.sendMessage('Message 1');
  const {page, network} = await openAppWithNetwork(openApp, chat.player, chat.chatPath);
  await expect(getMessage(page, 'Message 1')).toBeVisible();
  await network.disconnect();
  await expect(getText(page, OFFLINE_LABEL)).toBeVisible();
  return {...chat, page, network};
}

test('missed messages arrive in order, once each', async ({campus, openApp}) => {
  const {page, network, captainChat} = await openChatAndDisconnect(campus, openApp);
  await captainChat.sendMessage('Message 2');
  await captainChat.sendMessage('Message 3');

  network.reconnect();
  await expect(getMessage(page, 'Message 3')).toBeVisible();
  await captainChat.sendMessage('Message 4');

  await expect(getMessage(page, /^Message \d$/)).toHaveText([
    'Message 1',
    'Message 2',
    'Message 3',
    'Message 4',
  ]);
});

test('a missed deletion is applied on reconnection', async ({campus, openApp}) => {
  const {page, network, captain, captainChat} = await openChatAndDisconnect(campus, openApp);
  await captain.delete(`${captainChat.messagesPath}/1`);

  network.reconnect();

  await expect(getText(page, 'No messages yet')).toBeVisible();
});

test('a message typed offline is kept and not queued', async ({campus, openApp}) => {
  const {page, network, captainChat} = await openChatAndDisconnect(campus, openApp);

  await sendWithEnter(page, 'Running late');
  await expect(getButton(page, 'Send')).toBeDisabled();
  network.reconnect();
  await expect(getButton(page, 'Send')).toBeEnabled();

  await expect(getComposer(page)).toHaveValue('Running late');
  expect(await captainChat.listStoredBodies()).toEqual(['Message 1']);
});

/** Forwards the page's first `message` frame, then closes its socket before any reply. */
function dropFirstAcknowledgement(page) {
  let hasDropped = false;
  return page.routeWebSocket(/\/api\/ws/, socket => {
    const server = socket.connectToServer();
    socket.onMessage(payload => {
      server.send(payload);
      if (!hasDropped && JSON.parse(payload).type === 'message') {
        hasDropped = true;
        server.onMessage(() => socket.close());
      }
    });
  });
}

test('a retry after a lost acknowledgement posts once', async ({campus, openApp}) => {
  const {player, captainChat, chatPath} = await createTeamChat(campus);
  const page = await openApp(player, chatPath, {beforeLoad: dropFirstAcknowledgement});

  await sendWithEnter(page, 'Running late');
  await expect(getText(page, "Your message wasn't sent.")).toBeVisible();
  await expect(getComposer(page)).toHaveValue('Running late');
  await getButton(page, 'Retry').click();

  await expect(getComposer(page)).toHaveValue('');
  await expect(getMessage(page, 'Running late')).toHaveCount(1);
  expect(await captainChat.listStoredBodies()).toEqual(['Running late']);
});
