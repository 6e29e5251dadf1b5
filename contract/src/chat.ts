export interface ChatMessage {
  id: string;
  channelId: string;
  authorId: string;
  body: string;
  createdAt: string;
}

export type ChatClientFrame =
  {type: 'join'; channelId: string} | {type: 'message'; channelId: string; body: string};

export type ChatServerFrame =
  {type: 'joined'; channelId: string} | ({type: 'message'} & ChatMessage);
