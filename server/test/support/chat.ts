import {randomUUID} from 'node:crypto';

/** Returns the channel of a team or league as `user` sees it, or undefined without access. */
export async function findChannel(user, teamOrLeague) {
  const channels = await user.get('/channels');
  return channels.find(channel => (channel.teamId ?? channel.leagueId) === teamOrLeague.id);
}

/** Opens a socket for `user` and joins the channel of a team or league. */
export async function joinChat(user, teamOrLeague) {
  const {id: channelId} = await findChannel(user, teamOrLeague);
  const connection = await user.openSocket();
  connection.send({type: 'join', channelId});
  await connection.waitForFrame({type: 'joined', channelId});

  const messagesPath = `/channels/${channelId}/messages`;
  return {
    ...connection,
    channelId,
    messagesPath,
    /** Resolves to the `sent` or `error` frame that answers the message. */
    sendMessage(body, requestId = randomUUID()) {
      connection.send({type: 'message', channelId, body, requestId});
      return connection.waitForFrame({requestId});
    },
    listReceivedBodies: () => connection.listFrames({type: 'message'}).map(frame => frame.body),
    listStoredBodies: async (query = '') =>
      (await user.get(messagesPath + query)).map(message => message.body),
  };
}
