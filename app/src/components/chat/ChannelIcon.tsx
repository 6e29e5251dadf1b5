import type {Channel} from '@pinnie/contract/chat';
import {Crest} from '../Crest';
import {SportTile} from '../SportTile';

export function ChannelIcon({channel, size}: {channel: Channel; size: number}) {
  return channel.sportIcon ? (
    <SportTile icon={channel.sportIcon} size={size} />
  ) : (
    <Crest teamId={channel.teamId} name={channel.name} size={size} />
  );
}
