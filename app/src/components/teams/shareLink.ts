import {Share} from 'react-native';

/** Android's share sheet ignores a separate `url`, so the link is part of the message. */
export async function shareLink(text: string, url: string): Promise<void> {
  await Share.share({message: `${text} ${url}`});
}
